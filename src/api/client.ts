import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '@/services/types/services';
import { ApiError, NetworkError } from './errors';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './generatedSchema';
import type { ServerClock } from './serverClock';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** Every call rejects with an `ApiError` or a `NetworkError` unless its status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
    services: Pick<Services, 'apiBaseUrl' | 'fetch' | 'clock'>;
    serverClock: ServerClock;
    token?: string;
    onUnauthorized?: (code: string) => void;
}

/** A body that is not a problem document comes from a proxy, so it is never a refusal. */
async function readError(response: Response): Promise<ApiError | NetworkError> {
    const problem = (await response.json().catch(() => null)) as Partial<Schemas['Problem']> | null;
    if (typeof problem?.code === 'string') {
        return new ApiError(response.status, problem.code, problem.errors, problem);
    }
    if (response.status >= 500) {
        return new ApiError(response.status, 'server_unavailable');
    }
    return new NetworkError(`The response with status ${response.status} has no problem document.`);
}

export function createApiClient({
    services,
    serverClock,
    token,
    onUnauthorized,
}: ApiClientOptions): ApiClient {
    async function sendRequest(request: Request): Promise<Response> {
        const startTime = services.clock.getTime();
        const response = await fetchWithTimeout(services.fetch, request, REQUEST_TIMEOUT_MS);
        serverClock.recordResponse(
            response.headers.get('Date'),
            startTime,
            services.clock.getTime(),
        );
        if (response.ok) {
            return response;
        }
        const error = await readError(response);
        if (error instanceof ApiError && error.status === 401) {
            onUnauthorized?.(error.code);
        }
        throw error;
    }

    return createClient<paths>({
        baseUrl: services.apiBaseUrl,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        fetch: sendRequest,
    });
}

/** Resolves to the body of a call: `unwrapResponse(api.GET('/me'))`. */
export async function unwrapResponse<TData>(call: Promise<{ data?: TData }>): Promise<TData> {
    // The client rejects on every failure, so `data` is the success body.
    return (await call).data as TData;
}
