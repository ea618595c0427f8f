import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../http/fields.ts';
import { messageSchema, sequenceSchema } from '../modules/messages/schemas.ts';

const MAX_BODY_LENGTH = 4_000;
const MAX_CHECKED_MEMBER_COUNT = 5_000;

const resourceSchema = z
    .enum([
        'alerts',
        'auditLog',
        'checkIns',
        'comments',
        'dataAccess',
        'deletionRequests',
        'goals',
        'gratitude',
        'houses',
        'journal',
        'me',
        'member',
        'notificationPrefs',
        'notifications',
        'people',
        'place',
        'plan',
        'sobriety',
    ])
    .meta({ id: 'ChangedResource' });

const sendFrameSchema = z.object({
    type: z.literal('message.send'),
    clientId: idSchema,
    body: createRequiredTextSchema(MAX_BODY_LENGTH),
    memberId: idSchema.optional().meta({ description: 'Required for staff.' }),
});

export const clientFrameSchema = z
    .discriminatedUnion('type', [
        sendFrameSchema,
        z
            .object({
                type: z.literal('scope.check'),
                memberIds: z.array(idSchema).max(MAX_CHECKED_MEMBER_COUNT),
            })
            .meta({
                description: 'Asks for member.removed about any of these that is out of scope.',
            }),
    ])
    .meta({ id: 'ClientFrame', description: 'A JSON text frame that a client sends on /socket.' });

export const serverFrameSchema = z
    .discriminatedUnion('type', [
        z
            .object({ type: z.literal('message.new'), message: messageSchema })
            .meta({ description: "Also the sender's acknowledgement." }),
        z.object({
            type: z.literal('message.read'),
            memberId: idSchema,
            readerId: idSchema,
            sequence: sequenceSchema,
        }),
        z
            .object({
                type: z.literal('message.rejected'),
                clientId: z.string().nullable(),
                status: z.int(),
                code: z.string(),
                detail: z.string(),
                retryAfterSeconds: z.int().optional(),
            })
            .meta({ description: 'A refused frame, with the status and code of an HTTP problem.' }),
        z
            .object({
                type: z.literal('resource.changed'),
                resource: resourceSchema,
                memberId: idSchema.nullable(),
            })
            .meta({ description: 'A null memberId stands for all records of the resource.' }),
        z
            .object({ type: z.literal('member.removed'), memberIds: z.array(idSchema) })
            .meta({ description: "These members are outside the user's scope." }),
        z.object({ type: z.literal('sync.required') }).meta({
            description: 'Every later change is announced; earlier ones must be read over HTTP.',
        }),
        z.object({ type: z.literal('heartbeat') }),
    ])
    .meta({
        id: 'ServerFrame',
        description: 'A JSON text frame that the server sends on /socket.',
    });

export type Resource = z.infer<typeof resourceSchema>;
export type SendFrame = z.infer<typeof sendFrameSchema>;
export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
