import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { storeSession } from '../storeSession';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';

async function startPreview(): Promise<void> {
    const services = createBrowserServices(window.previewOptions);
    window.device = services;
    if (window.previewOptions?.session) {
        await storeSession(services, window.previewOptions.session);
    }
    if (window.previewOptions?.fontScale) {
        emulateFontScale(window.previewOptions.fontScale);
    }
    registerRootComponent(() => <App services={services} />);
}

void startPreview();
