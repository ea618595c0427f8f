import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Resource } from './frames.ts';

export const EVENT_CHANNEL = 'handrail_events';

/**
 * Who learns of a change. For the first three, the event's ids are users: `owner` is that user
 * alone, `staff` the staff who have them in scope, and `scope` both. For the last two, the ids are
 * organizations.
 */
export type Audience = 'owner' | 'staff' | 'scope' | 'admins' | 'organization';

/** A NOTIFY payload, of ids only. The triggers in 016_realtime.sql send the last three. */
export type RealtimeEvent =
    | { type: 'message'; memberId: string; messageId: string }
    | { type: 'read'; memberId: string; readerId: string; sequence: number }
    | { type: 'resource'; resource: Resource; audience: Audience; ids: string[] }
    | { type: 'users'; orgId: string; ids: string[] }
    | { type: 'sessions'; ids: string[] };

/** Sends event to every instance when the transaction of db commits. */
export async function publishEvent(db: Database, event: RealtimeEvent): Promise<void> {
    await sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}
