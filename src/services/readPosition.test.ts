import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { readPosition } from './readPosition';

let services: FakeServices;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
    services = createFakeServices();
    services.location.permission = 'granted';
});

it('reports that location services are off before it reports the permission', async () => {
    services.location.areServicesEnabled = false;
    services.location.permission = 'denied';
    await expect(readPosition(services)).rejects.toMatchObject({ reason: 'servicesOff' });
});

it('times out a read that stays pending', async () => {
    services.location.position = null;
    const result = readPosition(services);
    await flushPromises();
    services.clock.advance(20_000);
    await expect(result).rejects.toMatchObject({ reason: 'noFix' });
});

it('abandons a read when the app moves to the background', async () => {
    services.location.position = null;
    const result = readPosition(services);
    await flushPromises();
    services.appState.setState('background');
    await expect(result).rejects.toMatchObject({ reason: 'noFix' });
});

it('starts no read until the app is in the foreground', async () => {
    services.appState.setState('background');
    const result = readPosition(services);
    await flushPromises();
    expect(services.location.readCount).toBe(0);

    services.appState.setState('active');
    await expect(result).resolves.toEqual(services.location.position);
});
