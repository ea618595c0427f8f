import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { Caller, SessionContext } from '../../db/sessionTransaction.ts';
import { MAX_UNREAD_COUNT, type Conversation, type Message } from './schemas.ts';

const PREVIEW_LENGTH = 120;

/** Selects messages in the API's Message shape. */
export function selectMessages(db: Database): SelectQueryBuilder<DB, 'messages', Message> {
    return db.selectFrom('messages').select((eb) => {
        const sender = eb.selectFrom('users').whereRef('users.id', '=', 'messages.senderId');
        return [
            'messages.id',
            'messages.conversationId',
            'messages.memberId',
            'messages.sequence',
            'messages.senderId',
            'messages.clientId',
            'messages.body',
            'messages.createdAt',
            sender.select('users.displayName').as('senderName'),
            sender.select('users.role').as('senderRole'),
            sql<string[]>`ARRAY(
                SELECT reader_id FROM conversation_reads
                WHERE member_id = messages.member_id
                    AND last_read_sequence >= messages.sequence
                    AND reader_id IS DISTINCT FROM messages.sender_id
            )`.as('readBy'),
        ];
    });
}

/** The messages in the enclosing query's conversations row that readerId has not read. */
function selectUnreadMessages(readerId: string): RawBuilder<unknown> {
    return sql`
        SELECT FROM messages unread
        WHERE unread.member_id = conversations.member_id
            AND unread.sequence > coalesce(reads.last_read_sequence, 0)
            AND unread.sender_id IS DISTINCT FROM ${readerId}
        LIMIT ${sql.lit(MAX_UNREAD_COUNT)}`;
}

/** Only chooses the cheapest index for the caller; the policies decide which rows are visible. */
function createConversationFilter({ role, userId, orgId }: Caller): RawBuilder<unknown> {
    switch (role) {
        case 'member':
            return sql`conversations.member_id = ${userId}`;
        case 'admin':
            return sql`conversations.org_id = ${orgId}`;
        default:
            return sql`conversations.member_id = ANY (ARRAY(SELECT id FROM users WHERE role = 'member'))`;
    }
}

export async function countUnreadMessages({ db, caller }: SessionContext): Promise<number> {
    const { rows } = await sql<{ count: number }>`
        SELECT count(*) FROM (
            SELECT FROM conversations
            LEFT JOIN conversation_reads reads
                ON reads.member_id = conversations.member_id AND reads.reader_id = ${caller.userId}
            CROSS JOIN LATERAL (${selectUnreadMessages(caller.userId)}) unread_messages
            WHERE ${createConversationFilter(caller)}
                AND conversations.last_sequence > coalesce(reads.last_read_sequence, 0)
            LIMIT ${sql.lit(MAX_UNREAD_COUNT)}
        ) counted_messages`.execute(db);
    return rows[0]?.count ?? 0;
}

/** Lists up to rowCount conversations, newest first, that follow the sort key `after`. */
export async function listConversations(
    { db, caller }: SessionContext,
    rowCount: number,
    after?: [lastMessageAt: string, id: string],
): Promise<Conversation[]> {
    const isAfterCursor = after
        ? sql`(last_message_at, id) < (${after[0]}::timestamptz, ${after[1]}::uuid)`
        : sql`true`;
    const { rows } = await sql<Conversation>`
        SELECT
            conversations.id,
            conversations.member_id,
            members.display_name AS member_name,
            members.status AS member_status,
            conversations.last_message_at,
            left(messages.body, ${sql.lit(PREVIEW_LENGTH)}) AS last_message_preview,
            messages.sender_id AS last_sender_id,
            (SELECT display_name FROM users WHERE id = messages.sender_id) AS last_sender_name,
            (SELECT count(*) FROM (${selectUnreadMessages(caller.userId)}) counted) AS unread_count
        FROM (
            SELECT * FROM conversations
            WHERE ${createConversationFilter(caller)} AND last_sequence > 0 AND ${isAfterCursor}
            ORDER BY last_message_at DESC, id DESC
            LIMIT ${rowCount}
        ) conversations
        JOIN users members ON members.id = conversations.member_id
        JOIN messages ON messages.member_id = conversations.member_id
            AND messages.sequence = conversations.last_sequence
        LEFT JOIN conversation_reads reads
            ON reads.member_id = conversations.member_id AND reads.reader_id = ${caller.userId}
        ORDER BY conversations.last_message_at DESC, conversations.id DESC`.execute(db);
    return rows;
}

export async function recordPreviewReads(
    { db, now }: SessionContext,
    conversations: Conversation[],
): Promise<void> {
    const memberIds = conversations.map(({ memberId }) => memberId);
    await sql`SELECT record_access(member_id, 'messages', ${now})
        FROM unnest(${memberIds}::uuid[]) AS member_id`.execute(db);
}
