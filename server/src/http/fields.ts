import { z } from 'zod';
import { MINUTE_MS } from '../utils/durations.ts';
import { isTimezoneName } from '../utils/timezones.ts';
import { ProblemError } from './problem.ts';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const YEAR_RANGE_PATTERN = /^(19|2\d)\d\d-/;
const YEAR_RANGE_MESSAGE = 'Expected a year from 1900 to 2999';

/** Text of at most maxLength Unicode code points, without U+0000, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .max(maxLength)
        .refine((text) => !text.includes('\0'), 'Expected no U+0000 character');
}

/** Like createTextSchema, and not blank. The text is stored as it was sent. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
    return createTextSchema(maxLength).regex(/\S/, 'Expected text that is not blank');
}

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso
    .date()
    .refine((date) => YEAR_RANGE_PATTERN.test(date), YEAR_RANGE_MESSAGE);
export const instantSchema = z.iso
    .datetime({ offset: true })
    .refine((instant) => YEAR_RANGE_PATTERN.test(instant), YEAR_RANGE_MESSAGE)
    // PostgreSQL refuses some offsets that RFC 3339 allows, and rounds where JavaScript truncates.
    .overwrite((instant) =>
        Number.isNaN(Date.parse(instant)) ? instant : new Date(instant).toISOString(),
    );
export const MAX_NAME_LENGTH = 120;

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH).trim();
export const noteSchema = createTextSchema(2_000);
export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email({ pattern: z.regexes.html5Email }));
export const timezoneSchema = z
    .string()
    .max(64)
    .refine(isTimezoneName, 'Expected an IANA time zone such as America/New_York');
/** A file for the client to save or share. */
export const fileSchema = z.object({
    fileName: z.string(),
    mimeType: z.string(),
    content: z.string(),
});

export const memberParamsSchema = z.object({ memberId: idSchema });

/** Throws clock_skew when updatedAt is more than five minutes ahead of now. */
export function assertNoClockSkew(updatedAt: string, now: Date): void {
    if (Date.parse(updatedAt) - now.getTime() > MAX_CLOCK_SKEW_MS) {
        throw new ProblemError(
            409,
            'clock_skew',
            'updatedAt is more than five minutes ahead of serverTime.',
            {
                serverTime: now.toISOString(),
            },
        );
    }
}
