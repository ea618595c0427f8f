import { number, object } from 'yup';
import type { CheckIn, CheckInScores } from './checkIns';
import { TEXT_LIMITS } from './limits';
import { createTextSchema } from './validation';

export interface CheckInFormValues {
    /** The day on which the answers were started. It dates a draft, never the saved check-in. */
    startedDate: string;
    mood: number | null;
    craving: number;
    sleepHours: number;
    note: string;
    wins: string;
    challenges: string;
}

export type CheckInAnswers = CheckInScores & Pick<CheckIn, 'note' | 'wins' | 'challenges'>;

const DEFAULT_SLEEP_HOURS = 7;

export const checkInFormSchema = object({
    mood: number().required('Choose a mood.'),
    note: createTextSchema(TEXT_LIMITS.note),
    wins: createTextSchema(TEXT_LIMITS.weeklyAnswer),
    challenges: createTextSchema(TEXT_LIMITS.weeklyAnswer),
});

/** `saved` is the check-in being edited; without one, sleep starts at that of `latest`. */
export function createCheckInFormValues(
    saved: CheckInAnswers | undefined,
    latest: CheckInScores | undefined,
    today: string,
): CheckInFormValues {
    return {
        startedDate: today,
        mood: saved?.mood ?? null,
        craving: saved?.craving ?? 0,
        sleepHours: (saved ?? latest)?.sleepHours ?? DEFAULT_SLEEP_HOURS,
        note: saved?.note ?? '',
        wins: saved?.wins ?? '',
        challenges: saved?.challenges ?? '',
    };
}

export function createCheckInAnswers(values: CheckInFormValues): CheckInAnswers {
    if (values.mood === null) {
        throw new Error('values.mood is null, which checkInFormSchema refuses.');
    }
    return {
        mood: values.mood,
        craving: values.craving,
        sleepHours: values.sleepHours,
        note: values.note.trim() || null,
        wins: values.wins.trim() || null,
        challenges: values.challenges.trim() || null,
    };
}
