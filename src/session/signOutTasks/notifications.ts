import type { Services } from '@/services/types/services';

export async function clearNotifications({ notifications }: Services): Promise<void> {
    await Promise.all([notifications.replaceScheduled([]), notifications.dismissDelivered()]);
}
