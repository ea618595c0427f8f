import { format } from 'date-fns/format';
import type { Schemas } from '@/api/types';
import { formatShortDate } from './dateFormat';
import { countDaysBetween, parseLocalDate } from './localDates';
import { getLocalDate, type UtcOffsets } from './organizationTime';
import { DAYS_PER_WEEK } from './timeUnits';

export type Goal = Schemas['Goal'];

export const GOAL_STATUSES: readonly Goal['status'][] = ['active', 'completed', 'archived'];

export const GOAL_STATUS_LABELS: Record<Goal['status'], string> = {
    active: 'Active',
    completed: 'Completed',
    archived: 'Archived',
};

/** Sorts after every date. */
const NO_DUE_DATE = '9999';

export function getGoalStatus({ archivedAt, completedAt }: Goal): Goal['status'] {
    if (archivedAt) {
        return 'archived';
    }
    return completedAt ? 'completed' : 'active';
}

/** Active goals by due date, then the other statuses. Within each, the most recent is first. */
export function compareGoals(left: Goal, right: Goal): number {
    if (left.status !== right.status) {
        return GOAL_STATUSES.indexOf(left.status) - GOAL_STATUSES.indexOf(right.status);
    }
    if (left.status === 'active') {
        return (
            (left.dueDate ?? NO_DUE_DATE).localeCompare(right.dueDate ?? NO_DUE_DATE) ||
            right.createdAt.localeCompare(left.createdAt)
        );
    }
    return (right.completedAt ?? right.createdAt).localeCompare(left.completedAt ?? left.createdAt);
}

/** "today", "tomorrow", "yesterday", "Friday" within the coming week, or else "Jan 20". */
function formatDay(localDate: string, today: string): string {
    const dayCount = countDaysBetween(today, localDate);
    if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
        return format(parseLocalDate(localDate), 'EEEE');
    }
    return (
        { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' }[dayCount] ??
        formatShortDate(localDate, today)
    );
}

function describeTiming(
    { completedAt, dueDate }: Goal,
    today: string,
    utcOffsets: UtcOffsets,
): string | null {
    if (completedAt) {
        return `Completed ${formatDay(getLocalDate(completedAt, utcOffsets), today)}`;
    }
    return dueDate && `${dueDate < today ? 'Was due' : 'Due'} ${formatDay(dueDate, today)}`;
}

/** For example "Set with coach · Due Friday". Empty for a member's own goal without a date. */
export function describeGoal(goal: Goal, today: string, utcOffsets: UtcOffsets): string {
    return [goal.isCoachSet && 'Set with coach', describeTiming(goal, today, utcOffsets)]
        .filter(Boolean)
        .join(' · ');
}
