// Importing this module gives a test file its own server, which is emptied before each test.
import { TestServer, type TestUser } from '../../support/TestServer';
import { TestDevice } from './TestDevice';

export const server = new TestServer();

// Responses, socket frames and timers update the app in real time, also while a test awaits the
// server, so no `act` scope can enclose them. React has this setting for such end-to-end tests.
beforeAll(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeAll(() => server.start());
beforeEach(() => server.reset());
afterAll(() => server.stop());

/** Creates a phone with a fresh install, for a test that configures its fakes before launch. */
export async function createDevice(): Promise<TestDevice> {
    const device = new TestDevice(server);
    device.services.clock.setTime(await server.getTime());
    return device;
}

/** Launches the app on a new phone: signed in as `user`, or signed out. */
export async function launchApp(user?: TestUser): Promise<TestDevice> {
    const device = await createDevice();
    await device.launch(user);
    return device;
}
