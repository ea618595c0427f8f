import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { storeSession } from '../storeSession';
import { createBrowserServices } from './createBrowserServices';

async function startPreview(): Promise<void> {
    const services = createBrowserServices(window.previewOptions);
    window.device = services;
    if (window.previewOptions?.session) {
        await storeSession(services, window.previewOptions.session);
    }
    registerRootComponent(() => <App services={services} />);
}

void startPreview();
