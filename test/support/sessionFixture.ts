import { createFakeServices } from '../../dev/fakes/createFakeServices';

export function createProblemResponse(status: number, code: string): Response {
    return Response.json(
        { type: 'about:blank', title: code, status, code, detail: code },
        { status },
    );
}

export function createSignInResult(userId: string): { token: string; user: { id: string } } {
    return { token: `token-${userId}`, user: { id: userId } };
}

/** A device whose server knows only `GET /me` and `POST /auth/logout`. */
export function createSessionFixture() {
    const server = { unauthorizedCode: null as string | null, revokedTokens: [] as string[] };
    const services = createFakeServices({
        async fetch(request: Request) {
            const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
            if (server.unauthorizedCode) {
                return createProblemResponse(401, server.unauthorizedCode);
            }
            if (request.url.endsWith('/auth/logout')) {
                server.revokedTokens.push(token);
                return new Response(null, { status: 204 });
            }
            return Response.json({
                user: { id: token.replace('token-', ''), role: 'coach', displayName: 'Dana Reyes' },
                organization: {
                    utcOffsets: [{ startsAt: '2020-01-01T00:00:00Z', offsetMinutes: -300 }],
                },
            });
        },
    });
    return { server, services };
}
