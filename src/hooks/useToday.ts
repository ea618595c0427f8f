import { getLocalDate } from '@/utils/organizationTime';
import { useClockValue } from './useClockValue';
import { useCurrentUser } from './useCurrentUser';

/** The organization's current date as `YYYY-MM-DD`, whatever the phone's zone. */
export function useToday(): string {
    const { organization } = useCurrentUser();
    return useClockValue((time) => getLocalDate(time, organization.utcOffsets));
}
