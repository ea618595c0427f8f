import { TZDate } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import type { Database } from '../../src/db/database.ts';
import { HOUR_MS } from '../../src/utils/durations.ts';
import { getLocalDate } from '../../src/utils/timezones.ts';
import type { MemberProfile } from './demoPeople.ts';

/** No demo event of today is later than this local hour. */
const LAST_EVENT_HOUR = 18.3;

export interface DemoCalendar {
    getDate(daysAgo: number): string;
    /** Today's hours are compressed into the part of the day that has passed. */
    getTime(daysAgo: number, hour: number): Date;
}

export interface DemoMember extends MemberProfile {
    id: string;
    coachId: string;
    joinedDaysAgo: number;
}

export interface DemoContext extends DemoCalendar {
    db: Database;
    now: Date;
    orgId: string;
    members: DemoMember[];
    getUserId(login: string): string;
}

export function createDemoCalendar(now: Date, timezone: string): DemoCalendar {
    const todayStart = startOfDay(new TZDate(now, timezone));
    const todayScale = Math.min(1, (+now - +todayStart) / (LAST_EVENT_HOUR * HOUR_MS));
    const dayStarts = new Map<number, number>();

    function getTime(daysAgo: number, hour: number): Date {
        const dayStart = dayStarts.get(daysAgo) ?? +addDays(todayStart, -daysAgo);
        dayStarts.set(daysAgo, dayStart);
        return new Date(dayStart + hour * HOUR_MS * (daysAgo === 0 ? todayScale : 1));
    }

    return { getTime, getDate: (daysAgo) => getLocalDate(getTime(daysAgo, 12), timezone) };
}

/** Returns the item at `index`, wrapping around. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
    return items[index % items.length] as Item;
}

/** Returns a Park–Miller generator of numbers in [0, 1), so that every seeding is the same. */
export function createRandom(seed: number): () => number {
    const modulus = 2_147_483_647;
    let state = ((seed + 1) * 7_919_117) % modulus;
    return () => {
        state = (state * 48_271) % modulus;
        return state / modulus;
    };
}
