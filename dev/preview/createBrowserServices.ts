import type { Socket } from '@/services/types/network';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import { DrawnMap } from './DrawnMap';
import type { PreviewOptions } from './previewWindow';

const DEV_SERVER_PORT = 4000;

/** `?server=URL` selects another server for this tab, and is kept across reloads. */
function getApiBaseUrl(): string {
    const selectedUrl = new URLSearchParams(location.search).get('server');
    if (selectedUrl) {
        sessionStorage.setItem('server', selectedUrl);
    }
    return sessionStorage.getItem('server') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
}

/** A browser cannot set headers on a WebSocket, so `token` goes as a subprotocol. */
function createBrowserSocket(url: string, token: string): Socket {
    return new WebSocket(url, ['handrail', token]) as Socket;
}

export function createBrowserServices({
    apiBaseUrl = getApiBaseUrl(),
    clockOffsetMs = 0,
}: PreviewOptions = {}): FakeServices {
    const services = createFakeServices({
        apiBaseUrl,
        createSocket: createBrowserSocket,
        secureStorage: createBrowserStorage('secure'),
        keyValueStorage: createBrowserStorage('keyValue'),
        files: createBrowserFiles(),
        Map: DrawnMap,
        DatePicker: BrowserDatePicker,
    });
    services.clock.advance(clockOffsetMs);
    // `?link=handrail://invite%23TOKEN` launches the app from a deep link.
    services.links.initialUrl = new URLSearchParams(location.search).get('link');

    window.addEventListener('online', () => services.network.setOnline(true));
    window.addEventListener('offline', () => services.network.setOnline(false));
    document.addEventListener('visibilitychange', () =>
        services.appState.setState(document.hidden ? 'background' : 'active'),
    );
    return services;
}
