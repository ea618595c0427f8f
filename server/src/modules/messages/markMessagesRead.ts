import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { publishEvent } from '../../realtime/events.ts';

/** Moves the caller's read position forward to requestedSequence, or to the last message. */
export async function markMessagesRead(
    { db, caller, now }: SessionContext,
    memberId: string,
    requestedSequence: number,
): Promise<void> {
    // The lock keeps the notification job from notifying about a message that is being read.
    const conversation = await db
        .selectFrom('conversations')
        .select('lastSequence')
        .where('memberId', '=', memberId)
        .forShare()
        .executeTakeFirst();
    const sequence = Math.min(requestedSequence, conversation?.lastSequence ?? 0);
    if (sequence === 0) {
        return;
    }

    const movedRead = await db
        .insertInto('conversationReads')
        .columns(['orgId', 'memberId', 'readerId', 'lastReadSequence'])
        // After a concurrent reassignment this selects nothing, where VALUES would violate a policy.
        .expression((eb) =>
            eb
                .selectFrom('conversations')
                .select([
                    'orgId',
                    'memberId',
                    sql`${caller.userId}::uuid`.as('readerId'),
                    sql`${sequence}::integer`.as('sequence'),
                ])
                .where('memberId', '=', memberId),
        )
        .onConflict((conflict) =>
            conflict
                .columns(['memberId', 'readerId'])
                .doUpdateSet({ lastReadSequence: sequence })
                .where('conversationReads.lastReadSequence', '<', sequence),
        )
        .returning('readerId')
        .executeTakeFirst();
    if (movedRead === undefined) {
        return;
    }

    await sql`
        UPDATE notifications SET read_at = ${now}
        WHERE user_id = ${caller.userId} AND kind = 'message' AND member_id = ${memberId}
            AND read_at IS NULL
            AND NOT EXISTS (SELECT FROM messages WHERE id = subject_id AND sequence > ${sequence})
    `.execute(db);
    await publishEvent(db, { type: 'read', memberId, readerId: caller.userId, sequence });
}
