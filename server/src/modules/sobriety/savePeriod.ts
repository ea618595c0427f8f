import type { SessionContext } from '../../db/sessionTransaction.ts';
import { assertNoClockSkew } from '../../http/fields.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import { insertPeriod, listPeriods, lockPeriods, updatePeriod } from './queries.ts';
import type { SobrietyPeriod, SobrietyPeriodInput } from './schemas.ts';

function assertNotInFuture({ caller, now }: SessionContext, input: SobrietyPeriodInput): void {
    // A phone that is within the allowed skew can reach midnight before the server does.
    const latestTime = new Date(Math.max(now.getTime(), Date.parse(input.updatedAt)));
    if (input.startDate > getLocalDate(latestTime, caller.timezone)) {
        throw createValidationError([
            { field: 'startDate', message: 'Expected a date that is not in the future' },
        ]);
    }
}

function assertInOrder(
    startDate: string,
    previous: SobrietyPeriod | undefined,
    next: SobrietyPeriod | undefined,
): void {
    if ((previous && startDate < previous.startDate) || (next && startDate > next.startDate)) {
        throw new ProblemError(
            409,
            'sobriety_period_overlap',
            'startDate is before the start of the previous period, or after that of the next.',
        );
    }
}

/**
 * Sets the start of one period and ends the previous period on that date. Two devices that add a
 * period at the same periodIndex describe one event, so the later updatedAt wins and no second
 * period appears.
 */
export async function savePeriod(
    context: SessionContext,
    id: string,
    input: SobrietyPeriodInput,
): Promise<void> {
    const { db, caller, now } = context;
    const { periodIndex, startDate, updatedAt } = input;
    assertNoClockSkew(updatedAt, now);
    assertNotInFuture(context, input);

    await lockPeriods(db, caller.userId);
    const periods = await listPeriods(db, caller.userId);
    const storedIndex = periods.findIndex((period) => period.id === id);
    const index = storedIndex === -1 ? Math.min(periodIndex, periods.length) : storedIndex;
    const [previous, stored, next] = [periods[index - 1], periods[index], periods[index + 1]];
    if (stored && Date.parse(stored.updatedAt) >= Date.parse(updatedAt)) {
        return;
    }
    assertInOrder(startDate, previous, next);

    if (previous) {
        await updatePeriod(db, previous.id, { endedAt: startDate });
    }
    if (stored) {
        await updatePeriod(db, stored.id, { startDate, updatedAt });
    } else {
        await insertPeriod(context, { id, startDate, updatedAt });
    }
}
