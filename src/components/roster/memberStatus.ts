import type { Schemas } from '@/api/types';
import { countDaysBetween } from '@/utils/localDates';
import { getLocalDate, type UtcOffsets } from '@/utils/organizationTime';

type Member = Schemas['Member'];

// These derive from dates, not from the server's own answers, which a cached response can carry
// past midnight.

export function getDaysSober({ sobrietyStartDate }: Member, today: string): number | null {
    return sobrietyStartDate === null
        ? null
        : Math.max(0, countDaysBetween(sobrietyStartDate, today));
}

export function hasCheckedInOn(member: Member, today: string, utcOffsets: UtcOffsets): boolean {
    return (
        member.hasCheckedInToday &&
        member.lastCheckInAt !== null &&
        getLocalDate(member.lastCheckInAt, utcOffsets) >= today
    );
}
