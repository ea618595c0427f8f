import { string, type StringSchema } from 'yup';
import { countCodePoints, formatCount } from './text';

/** Replaces yup's `max`, which counts UTF-16 code units instead of code points. */
export function createTextSchema(maxLength: number): StringSchema<string | undefined> {
    return string().test(
        'maxCodePoints',
        `Use ${formatCount(maxLength, 'character')} or fewer.`,
        (value) => countCodePoints(value ?? '') <= maxLength,
    );
}

/** Text of only white space counts as empty. */
export function createRequiredTextSchema(
    maxLength: number,
    requiredMessage: string,
): StringSchema<string> {
    return createTextSchema(maxLength).trim().required(requiredMessage);
}
