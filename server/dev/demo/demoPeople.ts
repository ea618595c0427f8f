export const DEMO_INVITE_TOKEN = 'demo-invite-'.padEnd(43, '0');

export const HOUSE_NAMES = { maple: 'Maple Street House', oak: 'Oak House' };
export type HouseKey = keyof typeof HOUSE_NAMES;

export interface StaffProfile {
    /** The local part of the email address. */
    login: string;
    displayName: string;
    role: 'coach' | 'house_manager' | 'admin';
    house?: HouseKey;
}

export interface MemberProfile {
    login: string;
    displayName: string;
    coach: 'maya' | 'luis';
    house: HouseKey | null;
    soberDayCount: number;
    /** The local hour of today's check-in, or null when there is none today. */
    checkInHour: number | null;
}

export const STAFF_PROFILES: StaffProfile[] = [
    { login: 'renee', displayName: 'Renee Whitfield', role: 'admin' },
    { login: 'maya', displayName: 'Maya Okafor', role: 'coach' },
    { login: 'luis', displayName: 'Luis Herrera', role: 'coach' },
    { login: 'dev', displayName: 'Dev Lal', role: 'house_manager', house: 'maple' },
    { login: 'grace', displayName: 'Grace Tanaka', role: 'house_manager', house: 'oak' },
];

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Montgomery de la Cruz y Villanueva';

const MEMBER_ROWS = [
    ['jordan', 'Jordan Reyes', 'maya', 'maple', 47, null],
    ['sam', 'Sam Kowalski', 'maya', 'maple', 12, 8.25],
    ['tasha', 'Tasha Bell', 'maya', 'maple', 203, null],
    ['alex', 'Alex Nguyen', 'maya', 'oak', 91, null],
    ['chris', 'Chris Molina', 'maya', 'maple', 30, 7.5],
    ['priya', 'Priya Das', 'maya', 'oak', 418, 13.2],
    ['marcus', 'Marcus Webb', 'maya', 'maple', 21, 18.05],
    ['elena', 'Elena Petrova', 'maya', 'oak', 156, 6.9],
    ['tyler', 'Tyler Brooks', 'maya', 'maple', 64, 12.4],
    ['aisha', 'Aisha Rahman', 'maya', null, 731, 9.1],
    ['ben', 'Ben Castillo', 'maya', 'maple', 8, 10.7],
    ['max', LONG_NAME, 'maya', 'oak', 4382, 11.5],
    ['dana', 'Dana Fitzgerald', 'luis', 'oak', 112, 7.2],
    ['omar', 'Omar Haddad', 'luis', 'maple', 39, 16.3],
    ['keisha', 'Keisha Turner', 'luis', 'oak', 275, 8.8],
    ['will', 'Will Sorensen', 'luis', 'maple', 58, null],
    ['rosa', 'Rosa Jiménez', 'luis', 'oak', 183, 14.6],
    ['ian', 'Ian McAllister', 'luis', null, 540, 6.4],
    ['mei', 'Mei Lin', 'luis', 'oak', 76, 15.1],
    ['andre', 'Andre Simmons', 'luis', 'maple', 17, 17.3],
    ['hannah', 'Hannah Cole', 'luis', 'oak', 98, null],
    ['victor', 'Victor Adeyemi', 'luis', null, 322, 9.6],
    ['june', 'June Park', 'luis', 'oak', 134, 12.9],
    ['cole', "Cole O'Brien", 'luis', 'maple', 26, 11.1],
] as const;

export const MEMBER_PROFILES: MemberProfile[] = MEMBER_ROWS.map(
    ([login, displayName, coach, house, soberDayCount, checkInHour]) => ({
        login,
        displayName,
        coach,
        house,
        soberDayCount,
        checkInHour,
    }),
);

export function getDemoEmail(login: string): string {
    return `${login}@example.com`;
}

/** The accounts that the dev entry prints, each with what it demonstrates. */
export const FEATURED_LOGINS = {
    jordan: 'member, 47 days, no check-in today',
    noah: 'member, joined today, no data',
    max: 'member, long name and full-length texts',
    maya: 'coach',
    dev: 'house manager',
    renee: 'administrator',
    pat: 'administrator of a second, empty organization',
};
