import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { ProblemError } from '../../http/problem.ts';
import { getAlert } from './queries.ts';
import type { Alert, AlertUpdate } from './schemas.ts';

/** True for a retry of a resolution whose response was lost. */
function isRepeatedResolution(alert: Alert, update: AlertUpdate, callerId: string): boolean {
    return (
        update.status === 'resolved' &&
        alert.resolvedById === callerId &&
        (!update.note || update.note === alert.note)
    );
}

function assertUpdatable(alert: Alert, { occurrenceCount }: AlertUpdate): void {
    if (alert.status === 'resolved') {
        throw new ProblemError(409, 'alert_resolved', 'The alert is already resolved.', { alert });
    }
    if (occurrenceCount !== undefined && occurrenceCount !== alert.occurrenceCount) {
        throw new ProblemError(
            409,
            'alert_changed',
            `occurrenceCount is ${alert.occurrenceCount}, not ${occurrenceCount}.`,
            { alert },
        );
    }
}

/** Acknowledges or resolves an alert. A 409 carries the current state as `alert`. */
export async function updateAlert(
    { db, caller, now }: SessionContext,
    alertId: string,
    update: AlertUpdate,
): Promise<Alert> {
    // The lock is its own statement, so that the read sees the occurrences of a writer it waited for.
    await db.selectFrom('alerts').select('id').where('id', '=', alertId).forNoKeyUpdate().execute();
    const alert = await getAlert(db, alertId);
    if (isRepeatedResolution(alert, update, caller.userId)) {
        return alert;
    }
    assertUpdatable(alert, update);

    let statement = db
        .updateTable('alerts')
        .set({
            status: update.status,
            note: update.note || alert.note,
            firstRespondedAt: sql`coalesce(first_responded_at, ${now})`,
        })
        .where('id', '=', alertId);
    if (update.status === 'resolved') {
        statement = statement.set({ resolvedById: caller.userId, resolvedAt: now });
    } else if (alert.status === 'open') {
        statement = statement.set({ acknowledgedById: caller.userId, acknowledgedAt: now });
    }
    await statement.execute();
    return getAlert(db, alertId);
}
