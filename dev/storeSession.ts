import type { CurrentUser } from '@/api/types';
import type { Services } from '@/services/types/services';
import { createUserStorage } from '@/services/userStorage';
import { createCredentialStore } from '@/session/credentialStore';
import { CURRENT_USER_STORAGE_KEY } from '@/session/openUserSession';

export interface StoredSession {
    token: string;
    currentUser: CurrentUser;
}

/** Writes what a sign-in leaves on the device, so that the app starts signed in with no cache. */
export async function storeSession(
    services: Services,
    { token, currentUser }: StoredSession,
): Promise<void> {
    const userId = currentUser.user.id;
    const credentialStore = createCredentialStore(services);
    await credentialStore.clearPreviousInstall();
    await credentialStore.setCredentials({ userId, token });
    const encryptionKey = await credentialStore.getOrCreateEncryptionKey(userId);
    await createUserStorage(services, userId, encryptionKey).setItem(
        CURRENT_USER_STORAGE_KEY,
        currentUser,
    );
}
