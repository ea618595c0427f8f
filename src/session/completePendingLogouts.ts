import { createApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { ServerClock } from '@/api/serverClock';
import type { Services } from '@/services/types/services';
import { ACCOUNT_ERASED_CODE, clearUserData } from './clearUserData';
import type { CredentialStore } from './credentialStore';

/** Revokes the signed-out sessions on the server. Rejects when one has to be tried again. */
export async function completePendingLogouts(
    services: Services,
    serverClock: ServerClock,
    credentialStore: CredentialStore,
): Promise<void> {
    for (const { userId, token } of await credentialStore.getPendingLogouts()) {
        try {
            await createApiClient({ services, serverClock, token }).POST('/auth/logout');
        } catch (error) {
            if (!(error instanceof ApiError && error.status === 401)) {
                throw error;
            }
            if (error.code === ACCOUNT_ERASED_CODE) {
                await clearUserData(services.keyValueStorage, credentialStore, userId, true);
            }
        }
        await credentialStore.removePendingLogout(token);
    }
}
