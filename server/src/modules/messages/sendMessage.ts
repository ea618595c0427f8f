import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createNotFoundError, createValidationError, ProblemError } from '../../http/problem.ts';
import { publishEvent } from '../../realtime/events.ts';
import type { SendFrame } from '../../realtime/frames.ts';
import { selectMessages } from './queries.ts';
import type { Message } from './schemas.ts';

interface SendResult {
    message: Message;
    /** True when an earlier frame with this clientId stored message. */
    isDuplicate: boolean;
}

/**
 * Appends a message to the conversation of memberId. The conversation's row lock is held until the
 * commit, so a reader that sees sequence n also sees every sequence below n.
 */
export async function sendMessage(
    { db, caller, now }: SessionContext,
    { clientId, body, memberId = caller.role === 'member' ? caller.userId : undefined }: SendFrame,
): Promise<SendResult> {
    if (memberId === undefined) {
        throw createValidationError([{ field: 'memberId', message: 'Required for staff' }]);
    }
    const member = await db
        .selectFrom('users')
        .select('status')
        .where('id', '=', memberId)
        .where('role', '=', 'member')
        .executeTakeFirstOrThrow(createNotFoundError);

    // The update changes nothing; it takes the lock and returns the existing row.
    const conversation = await db
        .insertInto('conversations')
        .values({ orgId: caller.orgId, memberId })
        .onConflict((conflict) =>
            conflict
                .column('memberId')
                .doUpdateSet((eb) => ({ lastSequence: eb.ref('conversations.lastSequence') })),
        )
        .returning(['id', 'lastSequence', 'lastMessageAt'])
        .executeTakeFirstOrThrow();

    const sequence = conversation.lastSequence + 1;
    // The clocks of two instances can differ, and times must not run backwards in a thread.
    const createdAt = new Date(
        Math.max(now.getTime(), new Date(conversation.lastMessageAt ?? 0).getTime()),
    );
    const inserted = await db
        .insertInto('messages')
        .values({
            orgId: caller.orgId,
            memberId,
            conversationId: conversation.id,
            sequence,
            senderId: caller.userId,
            clientId,
            body,
            createdAt,
        })
        .onConflict((conflict) => conflict.constraint('messages_client_id_key').doNothing())
        .returning('id')
        .executeTakeFirst();
    const message = await selectMessages(db)
        .where('messages.senderId', '=', caller.userId)
        .where('messages.clientId', '=', clientId)
        .executeTakeFirstOrThrow(createNotFoundError);
    if (inserted === undefined) {
        return { message, isDuplicate: true };
    }
    if (member.status === 'deactivated') {
        throw new ProblemError(409, 'member_deactivated', 'The member is deactivated.');
    }

    await db
        .updateTable('conversations')
        .set({ lastSequence: sequence, lastMessageAt: createdAt })
        .where('id', '=', conversation.id)
        .returning(sql`schedule_message_notifications(member_id)`.as('scheduled'))
        .execute();
    await publishEvent(db, { type: 'message', memberId, messageId: message.id });
    return { message, isDuplicate: false };
}
