import type { Services } from '@/services/types/services';

export async function clearLockData(services: Services): Promise<void> {
    await services.privacyCover.disable();
}
