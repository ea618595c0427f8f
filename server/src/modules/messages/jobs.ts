import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';

interface UnreadMessage {
    recipientId: string;
    messageId: string;
    senderId: string;
}

/**
 * For the member, finds the newest staff message, and for each of the responsible staff, the
 * member's newest one, unless they have read it or have been notified of it.
 */
async function listUnnotifiedMessages(db: Database, memberId: string): Promise<UnreadMessage[]> {
    const { rows } = await sql<UnreadMessage>`
        SELECT recipient_id, newest.*
        FROM unnest(get_responsible_staff_ids(${memberId}) || ${memberId}::uuid) AS recipient_id
        LEFT JOIN conversation_reads reads
            ON reads.member_id = ${memberId} AND reads.reader_id = recipient_id
        CROSS JOIN LATERAL (
            SELECT id AS message_id, sender_id FROM messages
            WHERE member_id = ${memberId}
                AND sequence > coalesce(reads.last_read_sequence, 0)
                AND (sender_id = member_id) <> (recipient_id = member_id)
            ORDER BY sequence DESC LIMIT 1
        ) newest
        WHERE NOT EXISTS (
            SELECT FROM notifications
            WHERE user_id = recipient_id AND member_id = ${memberId} AND subject_id = message_id
        )`.execute(db);
    return rows;
}

/** The SQL function schedule_message_notifications enqueues this job. */
export const notifyUnreadMessagesJob: Job<{ memberId: string }> = {
    name: 'notify_unread_messages',
    async run({ memberId }, { ownerDb, clock }) {
        await ownerDb.transaction().execute(async (db) => {
            // The lock excludes a concurrent read, and another run of this job.
            await db
                .selectFrom('conversations')
                .select('id')
                .where('memberId', '=', memberId)
                .forNoKeyUpdate()
                .execute();
            const messages = await listUnnotifiedMessages(db, memberId);
            for (const { recipientId, messageId, senderId } of messages) {
                await sql`
                    SELECT create_notifications(
                        ${[recipientId]}, 'message', ${memberId}, ${messageId}, ${clock.now()}, ${senderId}
                    )`.execute(db);
            }
        });
    },
};
