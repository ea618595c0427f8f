import type { Schemas } from '@/api/types';
import { getMoodLabel } from '@/theme';
import { formatRelativeDay, formatShortDate, formatWeekdayDate } from '@/utils/dateFormat';
import { countDaysBetween } from '@/utils/localDates';
import { formatCount } from '@/utils/text';

type Alert = Schemas['Alert'];
type Occurrence = Schemas['AlertOccurrence'];

interface AlertDescription {
    summary: string;
    /** The other values behind the alert, newest first. */
    detail?: string;
}

const MAX_LISTED_ENTRY_COUNT = 5;

/** Joins the first entries, and counts the rest of `totalCount`. */
function formatEntries(entries: string[], totalCount: number): string {
    const listedEntries = entries.slice(0, MAX_LISTED_ENTRY_COUNT);
    const remainingCount = totalCount - listedEntries.length;
    return [...listedEntries, ...(remainingCount > 0 ? [`${remainingCount} more`] : [])].join(
        ' · ',
    );
}

function formatMood({ mood }: Occurrence): string {
    return mood === null ? 'unknown' : getMoodLabel(mood).toLowerCase();
}

function describeHighCraving(alert: Alert, latest: Occurrence, today: string): AlertDescription {
    const sleep = formatCount(latest.sleepHours ?? 0, 'hour');
    const values = `Cravings ${latest.craving} of 10, mood ${formatMood(latest)}, ${sleep} of sleep.`;
    const earlierEntries = alert.occurrences
        .slice(1)
        .map(({ craving, localDate }) => `${craving} on ${formatShortDate(localDate, today)}`);
    return {
        summary:
            latest.localDate === today
                ? values
                : `${formatRelativeDay(latest.localDate, today)}: ${values}`,
        detail:
            earlierEntries.length > 0
                ? `Earlier cravings: ${formatEntries(earlierEntries, alert.occurrenceCount - 1)}`
                : undefined,
    };
}

function describeLowMood(alert: Alert, latest: Occurrence, today: string): AlertDescription {
    const streakLength = alert.occurrences.filter(
        ({ localDate }, index) => countDaysBetween(localDate, latest.localDate) === index,
    ).length;
    // The server sends only the latest occurrences, so a streak that fills them can be longer.
    const canBeLonger =
        streakLength === alert.occurrences.length && streakLength < alert.occurrenceCount;
    const entries = alert.occurrences.map(
        (occurrence) =>
            `${formatShortDate(occurrence.localDate, today)}: ${formatMood(occurrence)}`,
    );
    return {
        summary: `Mood has been low for ${canBeLonger ? 'at least ' : ''}${streakLength} days in a row.`,
        detail: formatEntries(entries, alert.occurrenceCount),
    };
}

function describeMissedCheckIn(alert: Alert, latest: Occurrence, today: string): AlertDescription {
    // A date whose check-in arrived late is no longer missed, unless that is what closed the alert.
    const missedDates = alert.occurrences
        .filter(({ checkInId }) => checkInId === null || alert.status === 'resolved')
        .map(({ localDate }) => localDate);
    const missedCount = alert.occurrenceCount - (alert.occurrences.length - missedDates.length);
    if (missedCount === 1) {
        const date = formatWeekdayDate(missedDates[0] ?? latest.localDate, today);
        return { summary: `No check-in on ${date}.` };
    }
    return {
        summary: `${missedCount} days without a check-in.`,
        detail: formatEntries(
            missedDates.map((date) => formatShortDate(date, today)),
            missedCount,
        ),
    };
}

const DESCRIBERS: Record<Alert['type'], typeof describeHighCraving> = {
    high_craving: describeHighCraving,
    low_mood_streak: describeLowMood,
    missed_checkin: describeMissedCheckIn,
};

export function describeAlert(alert: Alert, today: string): AlertDescription {
    const [latest] = alert.occurrences;
    return latest
        ? DESCRIBERS[alert.type](alert, latest, today)
        : { summary: 'This member may need support.' };
}

/** "Resolved by Dev Lal". The name is null once that account is erased. */
export function formatResolution({ isAutoResolved, resolvedByName }: Alert): string {
    return isAutoResolved
        ? 'Resolved automatically'
        : `Resolved by ${resolvedByName ?? 'a former staff member'}`;
}
