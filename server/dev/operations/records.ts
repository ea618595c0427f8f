import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Users } from '../../src/db/generatedTypes.ts';
import { DAY_MS } from '../../src/utils/durations.ts';
import { createUser, type TestUser } from '../factories.ts';
import type { ExampleContext } from './example.ts';

export function getTomorrow({ now }: ExampleContext): Date {
    return new Date(now.getTime() + DAY_MS);
}

export function createEmail(): string {
    return `${randomUUID()}@example.org`;
}

/** Another user in the organization of member, for an operation that would disrupt member. */
export function insertUser(
    { ownerDb, now, member }: ExampleContext,
    values: Partial<Insertable<Users>> = {},
): Promise<TestUser> {
    return createUser(
        { ownerDb, clock: { now: () => now } },
        { orgId: member.orgId, role: 'member', ...values },
    );
}

export async function insertCheckIn({
    ownerDb,
    now,
    today,
    member,
}: ExampleContext): Promise<string> {
    const { id } = await ownerDb
        .insertInto('checkIns')
        .values({
            orgId: member.orgId,
            memberId: member.id,
            kind: 'daily',
            localDate: today,
            mood: 3,
            craving: 2,
            sleepHours: 7,
            createdAt: now,
            updatedAt: now,
            receivedAt: now,
        })
        .onConflict((conflict) =>
            conflict.constraint('check_ins_period_key').doUpdateSet({ mood: 3 }),
        )
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

export async function insertAlert({ ownerDb, now, member }: ExampleContext): Promise<string> {
    await ownerDb
        .deleteFrom('alerts')
        .where('memberId', '=', member.id)
        .where('status', '<>', 'resolved')
        .execute();
    const { id } = await ownerDb
        .insertInto('alerts')
        .values({
            orgId: member.orgId,
            memberId: member.id,
            type: 'high_craving',
            createdAt: now,
            lastOccurredAt: now,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

export async function insertGoal(
    { ownerDb, now, member }: ExampleContext,
    isCoachSet: boolean,
): Promise<string> {
    const id = randomUUID();
    const createdAt = new Date(now.getTime() - DAY_MS);
    await ownerDb
        .insertInto('goals')
        .values({
            id,
            orgId: member.orgId,
            memberId: member.id,
            isCoachSet,
            title: 'Call my sister',
            createdAt,
            updatedAt: createdAt,
        })
        .execute();
    return id;
}

export async function insertHouse({ ownerDb, member }: ExampleContext): Promise<string> {
    const id = randomUUID();
    await ownerDb
        .insertInto('houses')
        .values({ id, orgId: member.orgId, name: `House ${id}` })
        .execute();
    return id;
}

export async function insertInvite(context: ExampleContext): Promise<string> {
    const { ownerDb, now, member } = context;
    const [id, userId] = [randomUUID(), randomUUID()];
    await ownerDb
        .insertInto('users')
        .values({
            id: userId,
            orgId: member.orgId,
            role: 'member',
            status: 'invited',
            email: createEmail(),
            displayName: 'Casey Moore',
            createdAt: now,
        })
        .execute();
    await ownerDb
        .insertInto('invites')
        .values({
            id,
            orgId: member.orgId,
            userId,
            expiresAt: getTomorrow(context),
            createdAt: now,
        })
        .execute();
    return id;
}

export async function insertDeletionRequest(
    context: ExampleContext,
    user: TestUser,
    isOpenedByAdmin: boolean,
): Promise<string> {
    const id = randomUUID();
    await context.ownerDb.deleteFrom('deletionRequests').where('userId', '=', user.id).execute();
    await context.ownerDb
        .insertInto('deletionRequests')
        .values({
            id,
            orgId: user.orgId,
            userId: user.id,
            isOpenedByAdmin,
            createdAt: context.now,
            dueAt: getTomorrow(context),
        })
        .execute();
    return id;
}
