import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { roleSchema, userStatusSchema } from '../me/schemas.ts';

export const MAX_UNREAD_COUNT = 100;

export const sequenceSchema = z.int32().min(0);
export const unreadCountSchema = z
    .int()
    .meta({ description: `The caller's unread messages, counted up to ${MAX_UNREAD_COUNT}.` });

export const messageSchema = z
    .object({
        id: idSchema,
        conversationId: idSchema,
        memberId: idSchema,
        sequence: sequenceSchema.meta({
            description: 'The position in the conversation: from 1, without gaps.',
        }),
        senderId: idSchema.nullable().meta({ description: 'Null once the sender is erased.' }),
        senderName: z.string().nullable(),
        senderRole: z.enum(roleSchema.options).nullable(),
        clientId: idSchema,
        body: z.string(),
        createdAt: instantSchema,
        readBy: z.array(idSchema).meta({ description: 'The readers other than the sender.' }),
    })
    .meta({ id: 'Message' });

export const conversationSchema = z
    .object({
        id: idSchema,
        memberId: idSchema,
        memberName: z.string(),
        memberStatus: userStatusSchema,
        lastMessageAt: instantSchema,
        lastMessagePreview: z.string(),
        lastSenderId: idSchema.nullable(),
        lastSenderName: z.string().nullable(),
        unreadCount: unreadCountSchema,
    })
    .meta({ id: 'Conversation' });

export type Message = z.infer<typeof messageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
