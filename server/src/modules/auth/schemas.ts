import { z } from 'zod';
import { userSchema } from '../me/schemas.ts';

const MIN_PASSWORD_LENGTH = 15;
const MAX_PASSWORD_LENGTH = 128;

/** A password to verify. A short one is simply wrong, so it has no minimum length. */
export const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const linkTokenSchema = z.string().max(256);

export const sessionSchema = z
    .object({ token: z.string(), user: userSchema })
    .meta({ id: 'Session' });
