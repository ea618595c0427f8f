import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { runAsSession, type Caller } from '../db/sessionTransaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { createNotFoundError, createProblemBody, type ProblemError } from '../http/problem.ts';
import { getBearerToken } from '../http/route.ts';
import { hashToken } from '../utils/tokens.ts';

export const SUBPROTOCOL = 'handrail';

/** A browser cannot set headers on a socket, so it offers the subprotocols ['handrail', TOKEN]. */
function getToken({ headers }: IncomingMessage): string {
    const [name, token] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
    return name === SUBPROTOCOL && token ? token : getBearerToken(headers.authorization);
}

/** Throws a problem unless request is for /socket and carries an active user's token. */
export async function authenticateUpgrade(
    request: IncomingMessage,
    { requestPool, clock }: Dependencies,
): Promise<{ caller: Caller; tokenHash: string }> {
    if (request.url?.split('?')[0] !== '/socket') {
        throw createNotFoundError();
    }
    const tokenHash = hashToken(getToken(request));
    return runAsSession(requestPool, tokenHash, clock.now(), async ({ caller }) => ({
        caller,
        tokenHash,
    }));
}

export function refuseUpgrade(stream: Duplex, problem: ProblemError): void {
    const body = JSON.stringify(createProblemBody(problem));
    const lines = [
        `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
        'Connection: close',
        'Content-Type: application/problem+json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
    ];
    stream.end(lines.join('\r\n'), () => stream.destroy());
}
