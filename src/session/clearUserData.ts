import { OUTBOX_KEY_PREFIX } from '@/outbox/entryStorage';
import type { KeyValueStorage } from '@/services/types/storage';
import { removeUserRows } from '@/services/userStorage';
import type { CredentialStore } from './credentialStore';
import { DRAFT_KEY_PREFIX } from './draftStore';

export const ACCOUNT_ERASED_CODE = 'account_erased';

/** Unsent writes and drafts stay for the same user's next sign-in, unless `isErased`. */
export async function clearUserData(
    storage: KeyValueStorage,
    credentialStore: CredentialStore,
    userId: string,
    isErased: boolean,
): Promise<void> {
    const retainedRowCount = await removeUserRows(
        storage,
        userId,
        isErased ? [] : [OUTBOX_KEY_PREFIX, DRAFT_KEY_PREFIX],
    );
    if (retainedRowCount === 0) {
        await credentialStore.removeEncryptionKey(userId);
    }
}
