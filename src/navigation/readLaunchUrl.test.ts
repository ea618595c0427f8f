import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { readLaunchUrl } from './readLaunchUrl';

const INVITE_URL = 'handrail://invite#secret-token';

function createLaunchedServices() {
    const services = createFakeServices();
    services.links.initialUrl = INVITE_URL;
    return services;
}

it('returns a new URL to a signed-in user', async () => {
    expect(await readLaunchUrl(createLaunchedServices(), true)).toBe(INVITE_URL);
});

it('drops a repeated URL once the user is signed in', async () => {
    const services = createLaunchedServices();
    await readLaunchUrl(services, false);
    expect(await readLaunchUrl(services, true)).toBeNull();
});

it('returns a repeated URL while the user is signed out', async () => {
    const services = createLaunchedServices();
    await readLaunchUrl(services, false);
    expect(await readLaunchUrl(services, false)).toBe(INVITE_URL);
});

it('returns the URL when the storage fails', async () => {
    const services = createLaunchedServices();
    services.keyValueStorage.setWritesFailing(true);
    expect(await readLaunchUrl(services, false)).toBe(INVITE_URL);
});

it('does not store the token', async () => {
    const services = createLaunchedServices();
    await readLaunchUrl(services, false);
    const keys = await services.keyValueStorage.getAllKeys();
    const values = await Promise.all(keys.map((key) => services.keyValueStorage.getItem(key)));
    expect(values.join()).not.toContain('secret-token');
});
