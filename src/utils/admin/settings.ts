import { string } from 'yup';
import type { Schemas } from '@/api/types';
import { TEXT_LIMITS } from '../limits';
import { MINUTES_PER_HOUR } from '../timeUnits';
import { createRequiredTextSchema } from '../validation';

const MAXIMUM_PHONE_LENGTH = 32;
const PHONE_MESSAGE = 'Use digits, such as 988 or +1 555 010 0199.';
const COMMON_TIMEZONES = [
    'America/New_York',
    'America/Chicago',
    'America/Denver',
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'Pacific/Honolulu',
];

/** Index 0 is ISO weekday 1. */
export const WEEKDAY_NAMES = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
];

export const requiredNameSchema = createRequiredTextSchema(TEXT_LIMITS.name, 'Enter a name.');

/** The server applies the same pattern. */
export const phoneSchema = string()
    .trim()
    .max(MAXIMUM_PHONE_LENGTH, PHONE_MESSAGE)
    .matches(/^\+?[ ().-]*(\d[ ().-]*){2,}$/, { message: PHONE_MESSAGE, excludeEmptyString: true });

/** "New York" for America/New_York. */
export function getTimezoneCity(timezone: string): string {
    return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "UTC−5" or "UTC+5:30". */
function formatUtcOffset(offsetMinutes: number): string {
    const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
    const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
    return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Lists `currentName` first, then `COMMON_TIMEZONES`, then the rest. */
export function createTimezoneOptions(
    timezones: Schemas['TimezoneOption'][],
    currentName: string,
): { value: string; label: string; description: string }[] {
    const leadingNames = [currentName, ...COMMON_TIMEZONES];
    const getRank = ({ name }: Schemas['TimezoneOption']): number =>
        leadingNames.includes(name) ? leadingNames.indexOf(name) : leadingNames.length;
    return [...timezones]
        .sort((first, second) => getRank(first) - getRank(second))
        .map(({ name, genericName, offsetMinutes }) => ({
            value: name,
            label: getTimezoneCity(name),
            description: `${genericName} · ${formatUtcOffset(offsetMinutes)}`,
        }));
}
