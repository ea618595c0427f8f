import type { SessionContext } from '../../db/sessionTransaction.ts';
import { assertNoClockSkew } from '../../http/fields.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import type { CheckInInput, CheckInKey } from './schemas.ts';

async function assertSavedOnLocalDate(
    { db, caller }: SessionContext,
    localDate: string,
    updatedAt: string,
): Promise<void> {
    const isOnLocalDate = (timezone: string): boolean =>
        getLocalDate(new Date(updatedAt), timezone) === localDate;
    if (isOnLocalDate(caller.timezone)) {
        return;
    }
    const { previousTimezones } = await db
        .selectFrom('organizations')
        .select('previousTimezones')
        .executeTakeFirstOrThrow();
    if (!previousTimezones.some(isOnLocalDate)) {
        throw new ProblemError(
            409,
            'check_in_date_mismatch',
            `updatedAt does not fall on localDate in ${caller.timezone}.`,
        );
    }
}

async function assertWeeklyCheckInEnabled({ db }: SessionContext): Promise<void> {
    const { weeklyCheckinEnabled } = await db
        .selectFrom('organizations')
        .select('weeklyCheckinEnabled')
        .executeTakeFirstOrThrow();
    if (!weeklyCheckinEnabled) {
        throw new ProblemError(
            409,
            'weekly_check_in_disabled',
            "The organization's weeklyCheckinEnabled is false.",
        );
    }
}

function assertNoWeeklyFields(input: CheckInInput): void {
    const fields = (['wins', 'challenges'] as const).filter((field) => input[field]);
    if (fields.length > 0) {
        throw createValidationError(
            fields.map((field) => ({ field, message: 'Expected only in a weekly check-in' })),
        );
    }
}

/** Throws the problem that refuses the check-in, if there is one. Lateness alone is never one. */
export async function assertCheckInAllowed(
    context: SessionContext,
    { kind, localDate }: CheckInKey,
    input: CheckInInput,
): Promise<void> {
    assertNoClockSkew(input.updatedAt, context.now);
    await assertSavedOnLocalDate(context, localDate, input.updatedAt);
    if (kind === 'weekly') {
        await assertWeeklyCheckInEnabled(context);
    } else {
        assertNoWeeklyFields(input);
    }
}
