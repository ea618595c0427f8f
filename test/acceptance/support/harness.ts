// Importing this module gives a test file its own server, which is emptied before each test.
import { disableActEnvironment } from '../../support/disableActEnvironment';
import { TestServer, type TestUser } from '../../support/TestServer';
import { TestDevice } from './TestDevice';

export const server = new TestServer();

beforeAll(disableActEnvironment);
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
