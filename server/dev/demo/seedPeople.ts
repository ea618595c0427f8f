import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/database.ts';
import type { Users } from '../../src/db/generatedTypes.ts';
import { hashPassword } from '../../src/utils/passwords.ts';
import { hashToken } from '../../src/utils/tokens.ts';
import { TEST_PASSWORD } from '../factories.ts';
import { createDemoCalendar, type DemoContext } from './demoContext.ts';
import {
    DEMO_INVITE_TOKEN,
    getDemoEmail,
    HOUSE_NAMES,
    MEMBER_PROFILES,
    STAFF_PROFILES,
    type HouseKey,
} from './demoPeople.ts';

const HISTORY_DAY_COUNT = 90;
const PROGRAM_AGE_DAYS = 400;

/** Inserts both organizations with their houses and users, and returns the first one's context. */
export async function seedPeople(db: Database, now: Date, timezone: string): Promise<DemoContext> {
    const calendar = createDemoCalendar(now, timezone);
    const { getTime } = calendar;
    const [orgId, secondOrgId] = [randomUUID(), randomUUID()];
    const houseIds: Record<HouseKey, string> = { maple: randomUUID(), oak: randomUUID() };
    const userIds = new Map<string, string>();

    function getUserId(login: string): string {
        userIds.set(login, userIds.get(login) ?? randomUUID());
        return userIds.get(login) as string;
    }

    function createUserRow(
        login: string,
        displayName: string,
        joinedDaysAgo: number,
        values: Partial<Insertable<Users>>,
    ): Insertable<Users> {
        const joinedAt = getTime(joinedDaysAgo, 6);
        return {
            id: getUserId(login),
            orgId,
            email: getDemoEmail(login),
            displayName,
            role: 'member',
            status: 'active',
            agreedAt: joinedAt,
            activatedAt: joinedAt,
            createdAt: joinedAt,
            ...values,
        };
    }

    const members = MEMBER_PROFILES.map((profile) => ({
        ...profile,
        id: getUserId(profile.login),
        coachId: getUserId(profile.coach),
        joinedDaysAgo: profile.soberDayCount < 40 ? profile.soberDayCount : HISTORY_DAY_COUNT,
    }));
    const assignment = { houseId: houseIds.maple, coachId: getUserId('maya') };
    const users = [
        ...STAFF_PROFILES.map(({ login, displayName, role, house }) =>
            createUserRow(login, displayName, PROGRAM_AGE_DAYS, {
                role,
                houseId: house && houseIds[house],
            }),
        ),
        ...members.map(({ login, displayName, joinedDaysAgo, coachId, house }) =>
            createUserRow(login, displayName, joinedDaysAgo, {
                coachId,
                houseId: house && houseIds[house],
            }),
        ),
        createUserRow('noah', 'Noah Bennett', 0, assignment),
        createUserRow('casey', 'Casey Morgan', 2, {
            ...assignment,
            status: 'invited',
            agreedAt: null,
            activatedAt: null,
        }),
        createUserRow('riley', 'Riley Dawson', 150, { status: 'deactivated' }),
        createUserRow('pat', 'Pat Lindqvist', 0, { orgId: secondOrgId, role: 'admin' }),
    ];

    await db
        .insertInto('organizations')
        .values([
            {
                id: orgId,
                name: 'Riverside Recovery',
                timezone,
                placeCheckinEnabled: true,
                // seedAlerts inserts the alerts for the dates up to this one.
                missedCheckInsEvaluatedThrough: calendar.getDate(1),
                programPhone: '(212) 555-0134',
                createdAt: getTime(PROGRAM_AGE_DAYS, 6),
            },
            {
                id: secondOrgId,
                name: 'Northgate Alumni',
                timezone: 'America/Denver',
                createdAt: now,
            },
        ])
        .execute();
    await db
        .insertInto('houses')
        .values([
            { id: houseIds.maple, orgId, name: HOUSE_NAMES.maple },
            { id: houseIds.oak, orgId, name: HOUSE_NAMES.oak },
        ])
        .execute();
    await db.insertInto('users').values(users).execute();

    const passwordHash = await hashPassword(TEST_PASSWORD);
    const credentials = users
        .filter(({ status }) => status !== 'invited')
        .map(({ id }) => ({ userId: id as string, passwordHash }));
    await db.insertInto('credentials').values(credentials).execute();

    const inviteId = randomUUID();
    await db
        .insertInto('invites')
        .values({
            id: inviteId,
            orgId,
            userId: getUserId('casey'),
            createdAt: getTime(2, 10),
            expiresAt: getTime(-5, 10),
        })
        .execute();
    await db
        .insertInto('inviteTokens')
        .values({ inviteId, tokenHash: hashToken(DEMO_INVITE_TOKEN) })
        .execute();

    return { ...calendar, db, now, orgId, members, getUserId };
}
