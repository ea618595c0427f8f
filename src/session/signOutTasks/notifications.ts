import type { Services } from '@/services/types/services';

export async function clearNotifications(services: Services): Promise<void> {
    await services.notifications.cancelAllScheduled();
}
