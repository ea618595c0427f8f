import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { roleSchema } from '../me/schemas.ts';
import { AUDIT_ACTIONS } from './auditEvents.ts';

export const accessResourceSchema = z.enum(['check_ins', 'goals', 'plan', 'place', 'messages']);

const auditDetailsSchema = z
    .looseObject({
        resource: accessResourceSchema,
        role: roleSchema,
        houseName: z.string().nullable(),
        previousHouseName: z.string().nullable(),
        isCoachRemoved: z.boolean(),
        memberCount: z.int(),
        inviteCount: z.int(),
        houseCount: z.int(),
        setting: z.string(),
        value: z.union([z.string(), z.number(), z.boolean()]).nullable(),
    })
    .partial();

export const auditEntrySchema = z
    .object({
        id: idSchema,
        action: z.enum([...AUDIT_ACTIONS, 'member_data_read']),
        actorName: z.string().nullable().meta({ description: 'Null for an erased account.' }),
        targetName: z.string().nullable(),
        relatedName: z.string().nullable(),
        details: auditDetailsSchema,
        createdAt: instantSchema,
    })
    .meta({ id: 'AuditEntry' });

export const auditLogQuerySchema = pageQuerySchema.extend({
    kind: z.enum(['change', 'access']).optional(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;
