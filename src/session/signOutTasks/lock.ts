import type { Services } from '@/services/types/services';
import { createLockStorage } from '../lock/lockStorage';

export async function clearLockData(services: Services): Promise<void> {
    await Promise.all([
        createLockStorage(services).removeVerifier(),
        services.privacyCover.disable(),
    ]);
}
