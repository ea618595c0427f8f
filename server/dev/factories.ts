import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Organizations, Users } from '../src/db/generatedTypes.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { hashPassword } from '../src/utils/passwords.ts';

export const TEST_PASSWORD = 'one step at a time';

const passwordHashPromise = hashPassword(TEST_PASSWORD);

type FactoryDependencies = Pick<Dependencies, 'ownerDb' | 'clock'>;

export interface TestUser {
    id: string;
    orgId: string;
    email: string;
    displayName: string;
    token: string;
}

export interface TestProgram {
    orgId: string;
    houseId: string;
    otherHouseId: string;
    admin: TestUser;
    /** coach and houseManager have member in scope. */
    coach: TestUser;
    houseManager: TestUser;
    member: TestUser;
    /** otherCoach and otherHouseManager have otherMember in scope. */
    otherCoach: TestUser;
    otherHouseManager: TestUser;
    otherMember: TestUser;
}

/** Creates an active user with TEST_PASSWORD and a session. */
export async function createUser(
    { ownerDb, clock }: FactoryDependencies,
    values: Partial<Insertable<Users>> & Pick<Insertable<Users>, 'orgId' | 'role'>,
): Promise<TestUser> {
    const now = clock.now();
    const user = await ownerDb
        .insertInto('users')
        .values({
            email: `${randomUUID().slice(0, 13)}@example.org`,
            displayName: 'Alex Nguyen',
            status: 'active',
            agreedAt: now,
            activatedAt: now,
            createdAt: now,
            ...values,
        })
        .returning(['id', 'orgId', 'email', 'displayName'])
        .executeTakeFirstOrThrow();
    await ownerDb
        .insertInto('credentials')
        .values({ userId: user.id, passwordHash: await passwordHashPromise })
        .execute();
    return { ...user, token: await createSession(ownerDb, user.id, now) };
}

/** Creates an organization in America/New_York with two houses, each with its staff and a member. */
export async function createProgram(
    dependencies: FactoryDependencies,
    values: Partial<Insertable<Organizations>> = {},
): Promise<TestProgram> {
    const { ownerDb, clock } = dependencies;
    const [orgId, houseId, otherHouseId] = [randomUUID(), randomUUID(), randomUUID()];
    await ownerDb
        .insertInto('organizations')
        .values({
            name: 'Riverside Recovery',
            timezone: 'America/New_York',
            createdAt: clock.now(),
            ...values,
            id: orgId,
        })
        .execute();
    await ownerDb
        .insertInto('houses')
        .values([
            { id: houseId, orgId, name: 'Maple Street House' },
            { id: otherHouseId, orgId, name: 'Oak House' },
        ])
        .execute();

    const addUser = (
        role: Users['role'],
        displayName: string,
        assignment = {},
    ): Promise<TestUser> => createUser(dependencies, { orgId, role, displayName, ...assignment });
    const coach = await addUser('coach', 'Maya Okafor');
    const otherCoach = await addUser('coach', 'Luis Ortega');
    return {
        orgId,
        houseId,
        otherHouseId,
        coach,
        otherCoach,
        admin: await addUser('admin', 'Ruth Adler'),
        houseManager: await addUser('house_manager', 'Dev Lal', { houseId }),
        otherHouseManager: await addUser('house_manager', 'Nina Park', { houseId: otherHouseId }),
        member: await addUser('member', 'Jordan Reyes', { houseId, coachId: coach.id }),
        otherMember: await addUser('member', 'Sam Kowalski', {
            houseId: otherHouseId,
            coachId: otherCoach.id,
        }),
    };
}
