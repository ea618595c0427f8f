import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createProblemResponse } from '../../test/support/sessionFixture';
import type { FetchFunction } from '@/services/types/network';
import { createApiClient, unwrapResponse } from './client';
import { NetworkError } from './errors';
import { fetchWithTimeout } from './fetchWithTimeout';
import { loadServerClock } from './serverClock';

async function createClientFixture(fetch: FetchFunction) {
    const services = createFakeServices({ fetch });
    const serverClock = await loadServerClock(services.clock, services.keyValueStorage);
    return { services, api: createApiClient({ services, serverClock, token: 'secret' }) };
}

it('sends the bearer token and the body', async () => {
    const { api } = await createClientFixture(async (request) =>
        Response.json([request.headers.get('Authorization'), await request.json()]),
    );
    const body = { email: 'a@example.org', password: 'password' };
    expect(await unwrapResponse(api.POST('/auth/login', { body }))).toEqual([
        'Bearer secret',
        body,
    ]);
});

it('rejects a problem as an ApiError with its code', async () => {
    const { api } = await createClientFixture(async () => createProblemResponse(409, 'conflict'));
    await expect(api.GET('/me')).rejects.toMatchObject({
        name: 'ApiError',
        status: 409,
        code: 'conflict',
    });
});

it('rejects a proxy’s 401 page as a NetworkError', async () => {
    const { api } = await createClientFixture(async () => new Response('<html>', { status: 401 }));
    await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});

it.each(['', '{"user":{"id"'])('rejects the truncated body %j as a NetworkError', async (body) => {
    const { api } = await createClientFixture(
        async () => new Response(body, { headers: { 'Content-Type': 'application/json' } }),
    );
    await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});

it('aborts a request that exceeds its timeout', async () => {
    const fetchUntilAborted: FetchFunction = ({ signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    await expect(
        fetchWithTimeout(fetchUntilAborted, new Request('http://localhost/'), 1),
    ).rejects.toThrow(NetworkError);
});

it('keeps the server’s time from the Date header across a restart', async () => {
    const { api, services } = await createClientFixture(async () =>
        Response.json({}, { headers: { Date: 'Sat, 01 Jun 2030 12:00:00 GMT' } }),
    );
    await api.GET('/me');
    const restoredClock = await loadServerClock(services.clock, services.keyValueStorage);
    expect(new Date(restoredClock.getTime()).toISOString()).toMatch(/^2030-06-01T12/);
});
