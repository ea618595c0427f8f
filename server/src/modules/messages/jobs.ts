import { sql } from 'kysely';
import type { Job } from '../../jobs/job.ts';

/**
 * Notifies the member of the newest staff message, and the responsible staff of the member's newest
 * one, unless they have read it. The notification replaces the recipient's earlier one about this
 * conversation, so the bell lists a conversation once. schedule_message_notifications enqueues it.
 */
export const notifyUnreadMessagesJob: Job<{ memberId: string }> = {
    name: 'notify_unread_messages',
    async run({ memberId }, { ownerDb, clock }) {
        await ownerDb.transaction().execute(async (db) => {
            await db
                .selectFrom('conversations')
                .select('id')
                .where('memberId', '=', memberId)
                .forNoKeyUpdate()
                .execute();
            await sql`
                WITH unnotified AS (
                    SELECT recipient_id, newest.id AS message_id
                    FROM unnest(get_responsible_staff_ids(${memberId}) || ${memberId}::uuid)
                        AS recipient_id
                    LEFT JOIN conversation_reads reads
                        ON reads.member_id = ${memberId} AND reads.reader_id = recipient_id
                    CROSS JOIN LATERAL (
                        SELECT id FROM messages
                        WHERE member_id = ${memberId}
                            AND sequence > coalesce(reads.last_read_sequence, 0)
                            AND (sender_id = member_id) <> (recipient_id = member_id)
                        ORDER BY sequence DESC LIMIT 1
                    ) newest
                    WHERE NOT EXISTS (
                        SELECT FROM notifications
                        WHERE user_id = recipient_id AND member_id = ${memberId}
                            AND subject_id = newest.id
                    )
                ), replaced AS (
                    DELETE FROM notifications USING unnotified
                    WHERE user_id = recipient_id AND kind = 'message' AND member_id = ${memberId}
                )
                SELECT create_notifications(
                    ARRAY[recipient_id], 'message', ${memberId}, message_id, ${clock.now()}
                ) FROM unnotified`.execute(db);
        });
    },
};
