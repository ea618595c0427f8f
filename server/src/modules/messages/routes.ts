import { z } from 'zod';
import { memberParamsSchema } from '../../http/fields.ts';
import {
    createPage,
    createPageSchema,
    decodeCursor,
    instantSortKeySchema,
    pageQuerySchema,
} from '../../http/pagination.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { markMessagesRead } from './markMessagesRead.ts';
import {
    countUnreadMessages,
    listConversations,
    recordPreviewReads,
    selectMessages,
} from './queries.ts';
import { conversationSchema, messageSchema, sequenceSchema, unreadCountSchema } from './schemas.ts';

const sequenceParameterSchema = z.coerce.number().int().min(0).max(2_147_483_647).optional();
const messageSortKeySchema = z.tuple([sequenceSchema]);

export const listMessagesRoute = defineRoute({
    operationId: 'listMessages',
    summary: "List a member's conversation: newest first, or oldest first with `after`",
    method: 'get',
    path: '/members/{memberId}/messages',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    query: pageQuerySchema.extend({
        before: sequenceParameterSchema.meta({ description: 'Only sequences below this one.' }),
        after: sequenceParameterSchema.meta({ description: 'Only sequences above this one.' }),
    }),
    response: createPageSchema(messageSchema),
    async handler(context) {
        const { db, params, query } = context;
        await requireVisibleMember(context, params.memberId, 'messages');
        const isAscending = query.after !== undefined;
        const [cursorSequence] = decodeCursor(query.cursor, messageSortKeySchema) ?? [];
        const after = isAscending ? (cursorSequence ?? query.after) : undefined;
        const before = isAscending ? query.before : (cursorSequence ?? query.before);
        const rows = await selectMessages(db)
            .where('messages.memberId', '=', params.memberId)
            .where('messages.sequence', '>', after ?? 0)
            .$if(before !== undefined, (select) =>
                select.where('messages.sequence', '<', before ?? 0),
            )
            .orderBy('messages.sequence', isAscending ? 'asc' : 'desc')
            .limit(query.limit + 1)
            .execute();
        return createPage(rows, query.limit, ({ sequence }) => [sequence]);
    },
});

export const markMessagesReadRoute = defineRoute({
    operationId: 'markMessagesRead',
    summary: 'Mark the messages up to a sequence as read by the caller',
    method: 'put',
    path: '/members/{memberId}/messages/read',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    body: z.object({ sequence: sequenceSchema }),
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'messages');
        await markMessagesRead(context, context.params.memberId, context.body.sequence);
    },
});

export const listConversationsRoute = defineRoute({
    operationId: 'listConversations',
    summary: "List the conversations in the caller's scope, by newest message",
    method: 'get',
    path: '/conversations',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(conversationSchema),
    async handler(context) {
        const { cursor, limit } = context.query;
        const sortKey = decodeCursor(cursor, instantSortKeySchema);
        const rows = await listConversations(context, limit + 1, sortKey);
        const page = createPage(rows, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
        await recordPreviewReads(context, page.items);
        return page;
    },
});

export const getUnreadMessageCountRoute = defineRoute({
    operationId: 'getUnreadMessageCount',
    summary: "Count the caller's unread messages",
    method: 'get',
    path: '/me/unread-message-count',
    roles: ALL_ROLES,
    response: z.object({ unreadCount: unreadCountSchema }),
    async handler(context) {
        return { unreadCount: await countUnreadMessages(context) };
    },
});
