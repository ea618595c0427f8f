import { findCheckIn, type CheckInKind } from '@/utils/checkIns';
import { useCurrentUser } from '../useCurrentUser';
import { useToday } from '../useToday';
import { useCheckIns, type CheckInItem } from './useCheckIns';

/** The signed-in member's check-in for today, or for this ISO week when `kind` is `weekly`. */
export function useTodayCheckIn(kind: CheckInKind = 'daily'): CheckInItem | undefined {
    const { user } = useCurrentUser();
    const { checkIns } = useCheckIns(user.id);
    return findCheckIn(checkIns, { kind, localDate: useToday() });
}
