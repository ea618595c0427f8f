import { format } from 'date-fns/format';
import type { JournalRecord } from '@/api/journal';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import { parseLocalDate } from '@/utils/localDates';
import { getLocalDate } from '@/utils/organizationTime';

interface JournalDates {
    today: string;
    /** The organization's date on which `record` was written. */
    getDate: (record: JournalRecord) => string;
    /** "January", with the year when it is not the current one. */
    getMonthTitle: (record: JournalRecord) => string;
}

export function useJournalDates(): JournalDates {
    const { utcOffsets } = useCurrentUser().organization;
    const today = useToday();
    const getDate = ({ createdAt }: JournalRecord): string => getLocalDate(createdAt, utcOffsets);

    function getMonthTitle(record: JournalRecord): string {
        const date = getDate(record);
        return format(
            parseLocalDate(date),
            date.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMMM yyyy',
        );
    }

    return { today, getDate, getMonthTitle };
}
