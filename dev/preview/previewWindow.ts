import type { FakeServices } from '../fakes/createFakeServices';
import type { StoredSession } from '../storeSession';

/** Browser tests set these before the page loads. */
export interface PreviewOptions {
    apiBaseUrl?: string;
    /** Added to the browser's time, so that the device agrees with a test server's clock. */
    clockOffsetMs?: number;
    /** The phone's text size setting, where 2 is 200%. */
    fontScale?: number;
    session?: StoredSession;
}

declare global {
    interface Window {
        previewOptions?: PreviewOptions;
        /** The fake device, for tests and the console: `device.network.setOnline(false)`. */
        device: FakeServices;
    }
}
