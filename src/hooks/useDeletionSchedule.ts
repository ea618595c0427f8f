import type { Schemas } from '@/api/types';
import { formatLongDate } from '@/utils/dateFormat';
import { getLocalDate } from '@/utils/organizationTime';
import { MINUTE_MS } from '@/utils/timeUnits';
import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

interface DeletionSchedule {
    /** The organization's dates, such as "February 10, 2027". */
    requestDate: string;
    dueDate: string;
    isDue: boolean;
}

export function useDeletionSchedule({
    createdAt,
    dueAt,
}: Schemas['DeletionRequest']): DeletionSchedule {
    const { utcOffsets } = useCurrentUser().organization;
    const now = useNow();
    return {
        requestDate: formatLongDate(getLocalDate(createdAt, utcOffsets)),
        dueDate: formatLongDate(getLocalDate(dueAt, utcOffsets)),
        // `now` lags by up to a minute, and "Delete now" sets `dueAt` to the exact time.
        isDue: Date.parse(dueAt) <= now + MINUTE_MS,
    };
}
