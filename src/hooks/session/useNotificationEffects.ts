import { useCurrentUser } from '../useCurrentUser';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushTokenRegistration } from './usePushTokenRegistration';

export function useNotificationEffects(): void {
    // Staff need alerts from the first minute. useCheckInReminders asks a member later.
    useNotificationPrompt(useCurrentUser().user.role !== 'member');
    usePushTokenRegistration();
    useNotificationTaps();
}
