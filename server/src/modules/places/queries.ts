import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/durations.ts';
import type { PlaceStatus } from './schemas.ts';

const STALE_TIMEOUT_MS = 30 * MINUTE_MS;
const ENDED_SESSION_VISIBILITY_MS = DAY_MS;

export const ERASED_COORDINATES = { lat: null, lng: null, accuracyM: null };

/** A session whose lastFixAt is at or before the returned instant is stale at now. */
export function getStaleCutoff(now: Date): string {
    return new Date(now.getTime() - STALE_TIMEOUT_MS).toISOString();
}

/** Ends the stale sessions that db may update: the caller's own or, for the owner, all of them. */
export async function endStaleSessions(db: Database, now: Date): Promise<void> {
    await db
        .updateTable('placeSessions')
        .set({
            ...ERASED_COORDINATES,
            endedAt: sql`last_fix_at + ${STALE_TIMEOUT_MS} * interval '1 millisecond'`,
            endReason: 'stale',
        })
        .where('endedAt', 'is', null)
        .where('lastFixAt', '<=', getStaleCutoff(now))
        .execute();
}

/** Reports a stale session as ended, whether or not the job has stored that yet. */
export async function getPlaceStatus(
    { db, caller, now }: SessionContext,
    memberId: string,
): Promise<PlaceStatus> {
    const session = await db
        .selectFrom('placeSessions')
        .selectAll()
        .where('memberId', '=', memberId)
        // Descending order puts NULL, the open session, first.
        .orderBy('endedAt', 'desc')
        .limit(1)
        .executeTakeFirst();
    if (session === undefined) {
        return { activeSession: null, endedSession: null };
    }

    const { id, label, note, lat, lng, accuracyM, startedAt, lastFixAt } = session;
    if (lat !== null && lng !== null && lastFixAt > getStaleCutoff(now)) {
        const isStartedOnThisDevice = session.deviceSessionId === caller.sessionId;
        return {
            activeSession: {
                id,
                label,
                note,
                lat,
                lng,
                accuracyM,
                startedAt,
                lastFixAt,
                isStartedOnThisDevice,
            },
            endedSession: null,
        };
    }

    const endedAt =
        session.endedAt ?? new Date(Date.parse(lastFixAt) + STALE_TIMEOUT_MS).toISOString();
    const isRecent = now.getTime() - Date.parse(endedAt) < ENDED_SESSION_VISIBILITY_MS;
    return {
        activeSession: null,
        endedSession: isRecent
            ? { id, lastFixAt, endedAt, endReason: session.endReason ?? 'stale' }
            : null,
    };
}

/** True when placeSessionId is one of the caller's sessions, open or ended. */
export async function hasOwnSession(
    { db, caller }: SessionContext,
    placeSessionId: string,
): Promise<boolean> {
    const session = await db
        .selectFrom('placeSessions')
        .select('id')
        .where('id', '=', placeSessionId)
        .where('memberId', '=', caller.userId)
        .executeTakeFirst();
    return session !== undefined;
}
