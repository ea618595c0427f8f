import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, noteSchema } from '../../http/fields.ts';

const EARTH_CIRCUMFERENCE_M = 40_075_000;

export const placeSessionParamsSchema = z.object({ placeSessionId: idSchema });

export const positionFixSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.int().min(0).max(EARTH_CIRCUMFERENCE_M).nullish(),
});

export const placeSessionInputSchema = positionFixSchema.extend({
    label: nameSchema,
    note: noteSchema.nullish(),
});

const activePlaceSessionSchema = z
    .object({
        id: idSchema,
        label: z.string(),
        note: z.string().nullable(),
        lat: z.number(),
        lng: z.number(),
        accuracyM: z.int().nullable(),
        startedAt: instantSchema,
        lastFixAt: instantSchema,
        isStartedOnThisDevice: z.boolean(),
    })
    .meta({ id: 'ActivePlaceSession' });

const endedPlaceSessionSchema = z
    .object({
        id: idSchema,
        lastFixAt: instantSchema,
        endedAt: instantSchema,
        endReason: z.enum(['member', 'stale', 'disabled', 'deactivated', 'signed_out']),
    })
    .meta({ id: 'EndedPlaceSession' });

export const placeStatusSchema = z
    .object({
        activeSession: z.union([activePlaceSessionSchema, z.null()]),
        endedSession: z.union([endedPlaceSessionSchema, z.null()]),
    })
    .meta({
        id: 'PlaceStatus',
        description:
            "A member's open session or, without one, a session that ended in the last 24 hours.",
    });

export type PlaceStatus = z.infer<typeof placeStatusSchema>;
