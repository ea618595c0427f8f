import { PASSWORD_LENGTH, TEXT_LIMITS } from './limits';
import { countCodePoints } from './text';
import { createRequiredTextSchema, createTextSchema } from './validation';

const MAXIMUM_EMAIL_LENGTH = 254;

export const displayNameSchema = createRequiredTextSchema(TEXT_LIMITS.name, 'Enter your name.');

export const emailSchema = createRequiredTextSchema(
    MAXIMUM_EMAIL_LENGTH,
    'Enter your email.',
).email('Enter an email like name@example.com.');

export const passwordSchema = createTextSchema(PASSWORD_LENGTH.maximum).required(
    'Enter your password.',
);

export const newPasswordSchema = createTextSchema(PASSWORD_LENGTH.maximum).test(
    'minCodePoints',
    `Use at least ${PASSWORD_LENGTH.minimum} characters. Try a few words together.`,
    (value) => countCodePoints(value ?? '') >= PASSWORD_LENGTH.minimum,
);
