import type { FetchFunction } from '@/services/types/network';
import { NetworkError } from './errors';

/** On Android, Expo's `text()` resolves with the part that arrived before a connection was lost. */
function assertCompleteBody(response: Response, body: string): void {
    if (response.ok && response.headers.get('Content-Type')?.includes('json')) {
        JSON.parse(body);
    }
}

/**
 * Android's HTTP client has no timeout. The body is read before the timer stops, so that a
 * connection that stalls or drops after the headers is a `NetworkError` too.
 */
export async function fetchWithTimeout(
    fetchResponse: FetchFunction,
    request: Request,
    timeoutMs: number,
): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, timeoutMs);
    request.signal.addEventListener('abort', abortRequest);
    try {
        const response = await fetchResponse(new Request(request, { signal: controller.signal }));
        const body = await response.text();
        assertCompleteBody(response, body);
        return new Response(body || null, { status: response.status, headers: response.headers });
    } catch (error) {
        throw new NetworkError(undefined, { cause: error });
    } finally {
        clearTimeout(timeoutId);
        request.signal.removeEventListener('abort', abortRequest);
    }
}
