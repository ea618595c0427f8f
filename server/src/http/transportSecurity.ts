import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';
import { ProblemError } from './problem.ts';

export type TransportGuard = (request: IncomingMessage) => void;

/**
 * Returns a function that throws a 403 unless the request came from one of trustedProxies, which
 * received it over https. Without trustedProxies, as in development, every request passes.
 */
export function createTransportGuard(trustedProxies: string | undefined): TransportGuard {
    if (trustedProxies === undefined) {
        return () => undefined;
    }
    const isTrusted = proxyAddress.compile(trustedProxies.split(',').map((proxy) => proxy.trim()));
    return (request) => {
        const isEncrypted =
            isTrusted(request.socket.remoteAddress ?? '', 0) &&
            request.headers['x-forwarded-proto'] === 'https';
        if (!isEncrypted) {
            throw new ProblemError(
                403,
                'https_required',
                'The request did not arrive over https through a trusted proxy.',
            );
        }
    };
}
