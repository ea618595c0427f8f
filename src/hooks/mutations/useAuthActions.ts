import { useRef } from 'react';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import { createLockStorage } from '@/session/lock/lockStorage';
import { useApi } from '../useApi';
import { useSession } from '../useSession';

interface AuthActions {
    logIn: (body: { email: string; password: string; organizationId?: string }) => Promise<void>;
    acceptInvite: (body: {
        token: string;
        displayName: string;
        email: string;
        password: string;
    }) => Promise<void>;
    requestPasswordReset: (email: string) => Promise<void>;
    resetPassword: (body: { token: string; password: string }) => Promise<void>;
}

interface CreatedSession {
    session: Schemas['Session'];
    password: string;
}

/** The requests of the signed-out screens. All but `requestPasswordReset` end signed in. */
export function useAuthActions(): AuthActions {
    const api = useApi();
    const services = useServices();
    const { signIn } = useSession();
    // A link works once, so a retry after a failed signIn must reuse the session that it created.
    const linkSessionRef = useRef<CreatedSession | null>(null);

    function openSession({ session, password }: CreatedSession): Promise<void> {
        return signIn(session, ({ userId }) =>
            createLockStorage(services).refreshVerifier(userId, password),
        );
    }

    return {
        async logIn(body) {
            const session = await unwrapResponse(api.POST('/auth/login', { body }));
            await openSession({ session, password: body.password });
        },
        async acceptInvite(body) {
            linkSessionRef.current ??= {
                session: await unwrapResponse(api.POST('/invites/accept', { body })),
                password: body.password,
            };
            await openSession(linkSessionRef.current);
        },
        async requestPasswordReset(email) {
            await api.POST('/auth/password-reset', { body: { email } });
        },
        async resetPassword(body) {
            linkSessionRef.current ??= {
                session: await unwrapResponse(api.POST('/auth/password-reset/complete', { body })),
                password: body.password,
            };
            await openSession(linkSessionRef.current);
        },
    };
}
