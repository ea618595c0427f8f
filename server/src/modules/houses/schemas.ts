import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/fields.ts';

export const houseSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        memberCount: z
            .int()
            .meta({ description: "Invited and active members in the caller's scope." }),
        staffCount: z.int().meta({ description: 'Invited and active staff.' }),
    })
    .meta({ id: 'House' });

export const houseParamsSchema = z.object({ houseId: idSchema });
export const houseBodySchema = z.object({ name: nameSchema });

export type House = z.infer<typeof houseSchema>;
