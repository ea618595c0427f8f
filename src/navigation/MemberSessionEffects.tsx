import { useCheckInReminders } from '@/hooks/session/useCheckInReminders';
import { usePlaceTracking } from '@/hooks/session/usePlaceTracking';

/** The session hooks that read a member's own data, which staff do not have. */
export function MemberSessionEffects(): null {
    useCheckInReminders();
    usePlaceTracking();
    return null;
}
