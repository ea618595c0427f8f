import type { Services } from '@/services/types/services';
import { clearLockData } from './lock';
import { clearNotifications } from './notifications';

const SIGN_OUT_TASKS = [clearLockData, clearNotifications];

/** Removes what features keep outside `UserStorage`. One failing task does not stop the others. */
export async function runSignOutTasks(services: Services): Promise<void> {
    await Promise.allSettled(SIGN_OUT_TASKS.map((task) => task(services)));
}
