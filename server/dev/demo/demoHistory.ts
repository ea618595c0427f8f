import { createRandom, pickItem, type DemoMember } from './demoContext.ts';
import { createLongText, GOOD_DAY_NOTES, HARD_DAY_NOTES } from './demoTexts.ts';

export interface DemoDay {
    daysAgo: number;
    hour: number;
    mood: number;
    craving: number;
    sleepHours: number;
    note: string | null;
}

/** The days that tell a member's story, by days ago. null is a day without a check-in. */
const SCRIPTED_DAYS: Record<string, Record<number, Partial<DemoDay> | null>> = {
    jordan: {
        1: { mood: 5, craving: 1, sleepHours: 8, note: 'Slept through the night for once.' },
        2: { mood: 4, craving: 3 },
        3: null,
        4: { mood: 2, craving: 7, sleepHours: 5, note: pickItem(HARD_DAY_NOTES, 0) },
        5: { mood: 4, craving: 3 },
        6: { mood: 3, craving: 4 },
        48: { mood: 1, craving: 9, sleepHours: 4, note: pickItem(HARD_DAY_NOTES, 3) },
    },
    sam: {
        0: { mood: 2, craving: 5, note: pickItem(HARD_DAY_NOTES, 2) },
        1: { mood: 1, craving: 6, note: null },
        2: { mood: 2, craving: 5, note: null },
    },
    marcus: {
        0: {
            mood: 2,
            craving: 9,
            sleepHours: 4.5,
            note: 'Ran into someone from before. Can’t stop thinking about it.',
        },
        1: { mood: 3, craving: 8, sleepHours: 5, note: pickItem(HARD_DAY_NOTES, 1) },
    },
    tasha: { 1: null },
    will: { 1: null, 2: null },
    max: { 0: { note: createLongText(2000) }, 1: { note: createLongText(2000) } },
};

/** Only scripted days are missed or hard in this range, so the unresolved alerts are known. */
const SCRIPTED_DAY_COUNT = 7;
const MISSED_DAY_RATE = 0.04;
const HARD_DAY_RATE = 0.06;
const NOTE_RATE = 0.4;

function clampToInteger(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, Math.round(value)));
}

function generateDay(member: DemoMember, daysAgo: number, random: () => number): DemoDay | null {
    const isOlder = daysAgo >= SCRIPTED_DAY_COUNT && daysAgo < member.joinedDaysAgo;
    if (isOlder && random() < MISSED_DAY_RATE) {
        return null;
    }
    // Hard days are never adjacent, so only a script produces a low-mood streak.
    const isHardDay = isOlder && daysAgo % 2 === 0 && random() < HARD_DAY_RATE * 2;
    const progress = Math.min(1, Math.max(0, member.soberDayCount - daysAgo) / 120);
    const notes = isHardDay ? HARD_DAY_NOTES : GOOD_DAY_NOTES;
    return {
        daysAgo,
        hour: daysAgo === 0 ? (member.checkInHour ?? 0) : 18 + random() * 4,
        mood: isHardDay ? 2 : clampToInteger(2.7 + progress * 0.8 + random() * 1.8, 3, 5),
        craving: clampToInteger(
            isHardDay ? 5.5 + random() * 3 : 2.5 - progress * 2.5 + random() * 3,
            0,
            10,
        ),
        sleepHours: Math.round(((isHardDay ? 4.5 : 6) + random() * 2.5) * 2) / 2,
        note: isHardDay || random() < NOTE_RATE ? pickItem(notes, daysAgo) : null,
    };
}

/** Returns the days on which `member` checked in, newest first. */
export function generateHistory(member: DemoMember, seed: number): DemoDay[] {
    const random = createRandom(seed);
    const days: DemoDay[] = [];
    for (
        let daysAgo = member.checkInHour === null ? 1 : 0;
        daysAgo <= member.joinedDaysAgo;
        daysAgo++
    ) {
        const generatedDay = generateDay(member, daysAgo, random);
        const scriptedDay = SCRIPTED_DAYS[member.login]?.[daysAgo];
        if (generatedDay && scriptedDay !== null) {
            days.push({ ...generatedDay, ...scriptedDay });
        }
    }
    return days;
}
