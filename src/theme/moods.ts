interface MoodAppearance {
    label: string;
    color: string;
}

export const MOOD_VALUES = [1, 2, 3, 4, 5] as const;

export type MoodValue = (typeof MOOD_VALUES)[number];

const MOOD_APPEARANCES: Record<MoodValue, MoodAppearance> = {
    1: { label: 'Very low', color: '#f2949c' },
    2: { label: 'Low', color: '#f7b183' },
    3: { label: 'Okay', color: '#f5d676' },
    4: { label: 'Good', color: '#8fd9b6' },
    5: { label: 'Great', color: '#5cc9d6' },
};

/** `mood` can be an average, so it is rounded and clamped to the scale of 1 to 5. */
export function roundMood(mood: number): MoodValue {
    return MOOD_VALUES.find((value) => Math.round(mood) <= value) ?? 5;
}

export function getMoodLabel(mood: number): string {
    return MOOD_APPEARANCES[roundMood(mood)].label;
}

export function getMoodColor(mood: number): string {
    return MOOD_APPEARANCES[roundMood(mood)].color;
}
