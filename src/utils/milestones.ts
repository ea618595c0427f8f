import { addYears } from 'date-fns/addYears';
import { addLocalDays, countDaysBetween, parseLocalDate, serializeLocalDate } from './localDates';
import { formatCount } from './text';

export interface Milestone {
    /** The day count on which it is reached. */
    dayCount: number;
    localDate: string;
    /** "30 days" or "1 year". */
    label: string;
    isAnniversary: boolean;
}

export interface MilestoneProgress {
    dayCount: number;
    /** The milestone that falls on today, if one does. */
    todayMilestone: Milestone | undefined;
    nextMilestone: Milestone;
    /** The reached milestones and those of the first year, then at least one that is ahead. */
    milestones: Milestone[];
}

const MILESTONE_DAY_COUNTS = [1, 7, 14, 30, 60, 90, 180, 270];

/** The anniversary of February 29 is February 28 in a common year. */
function getAnniversary(startDate: string, yearCount: number): Milestone {
    const localDate = serializeLocalDate(addYears(parseLocalDate(startDate), yearCount));
    return {
        dayCount: countDaysBetween(startDate, localDate),
        localDate,
        label: formatCount(yearCount, 'year'),
        isAnniversary: true,
    };
}

export function getMilestoneProgress(startDate: string, today: string): MilestoneProgress {
    // A change of the organization's zone can move today back before `startDate`.
    const dayCount = Math.max(countDaysBetween(startDate, today), 0);
    const milestones: Milestone[] = MILESTONE_DAY_COUNTS.map((count) => ({
        dayCount: count,
        localDate: addLocalDays(startDate, count),
        label: formatCount(count, 'day'),
        isAnniversary: false,
    }));
    let anniversary: Milestone;
    let yearCount = 0;
    do {
        yearCount += 1;
        anniversary = getAnniversary(startDate, yearCount);
        milestones.push(anniversary);
    } while (anniversary.dayCount <= dayCount);

    return {
        dayCount,
        todayMilestone: milestones.find((milestone) => milestone.dayCount === dayCount),
        nextMilestone: milestones.find((milestone) => milestone.dayCount > dayCount) ?? anniversary,
        milestones,
    };
}

/** "13 days to 60", "20 days to 1 year" or, on the day itself, "60 days today". */
export function formatMilestoneProgress({
    dayCount,
    todayMilestone,
    nextMilestone,
}: MilestoneProgress): string {
    if (todayMilestone) {
        return `${todayMilestone.label} today`;
    }
    if (dayCount === 0) {
        return 'Day 1 is tomorrow';
    }
    const target = nextMilestone.isAnniversary ? nextMilestone.label : nextMilestone.dayCount;
    return `${formatCount(nextMilestone.dayCount - dayCount, 'day')} to ${target}`;
}
