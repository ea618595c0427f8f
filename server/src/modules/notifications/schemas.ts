import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';

export const notificationSchema = z
    .object({
        id: idSchema,
        kind: z
            .enum([
                'comment',
                'goal_assigned',
                'goal_completed',
                'missed_checkin',
                'message',
                'support_alert',
            ])
            .meta({ id: 'NotificationKind' }),
        memberId: idSchema.nullable(),
        memberName: z.string().nullable(),
        actorName: z.string().nullable().meta({ description: 'The staff member who caused it.' }),
        subjectId: idSchema
            .nullable()
            .meta({ description: 'The check-in, goal, alert or message.' }),
        createdAt: instantSchema,
        readAt: instantSchema.nullable(),
    })
    .meta({ id: 'Notification' });

export const notificationPrefsSchema = z
    .object({
        comments: z.boolean(),
        goals: z.boolean(),
        missedCheckins: z.boolean(),
        messages: z.boolean(),
        supportAlerts: z.boolean(),
        reminderEnabled: z.boolean(),
        reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm'),
    })
    .meta({ id: 'NotificationPrefs' });

export const deviceTokenSchema = z.object({
    // An APNs token is hexadecimal, and an FCM token is base64url with a colon.
    token: z
        .string()
        .max(1_024)
        .regex(/^[\w:-]+$/, 'Expected an APNs or FCM device token'),
    platform: z.enum(['ios', 'android']),
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
