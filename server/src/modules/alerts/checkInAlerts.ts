import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { MINUTE_MS } from '../../utils/durations.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import type { CheckIn } from '../checkIns/schemas.ts';

// The thresholds of the SQL function record_check_in_alerts.
const MIN_HIGH_CRAVING = 8;
const MAX_LOW_MOOD = 2;
/** Exceeds a request's longest duration plus the clock difference between two instances. */
const MIDNIGHT_MARGIN_MS = 5 * MINUTE_MS;

function canAffectAlerts({ caller, now }: SessionContext, checkIn: CheckIn): boolean {
    if (checkIn.craving >= MIN_HIGH_CRAVING) {
        return true;
    }
    if (checkIn.kind === 'weekly') {
        return false;
    }
    // A request that starts just before midnight can commit after the missed-check-in job has run.
    const latestCommitTime = new Date(now.getTime() + MIDNIGHT_MARGIN_MS);
    const canBeLate = checkIn.localDate < getLocalDate(latestCommitTime, caller.timezone);
    return canBeLate || checkIn.mood <= MAX_LOW_MOOD;
}

/**
 * Applies the alert rules to a check-in that this transaction has just stored. Most check-ins match
 * no rule, and cost no round trip.
 */
export async function recordCheckInAlerts(
    context: SessionContext,
    checkIn: CheckIn,
): Promise<void> {
    if (canAffectAlerts(context, checkIn)) {
        await sql`SELECT record_check_in_alerts(${checkIn.id}, ${context.now})`.execute(context.db);
    }
}
