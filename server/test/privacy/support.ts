import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.ts';
import { createMessage } from '../messages/support.ts';
import { START_TIME } from '../support/testServer.ts';

export const DUE_TIME = '2027-02-10T15:00:00.000Z';

export function requestDeletion(server, user, password = TEST_PASSWORD) {
    return server.as(user).post('/me/deletion-request', { password });
}

export function setUserStatus(server, admin, user, status) {
    return server.as(admin).patch(`/users/${user.id}`, { status });
}

export async function runDueErasures(server, time) {
    server.clock.setTime(time);
    await server.runScheduledJob('enqueue_due_erasures');
    await server.runQueuedJobs();
}

export async function isUserStored(server, user) {
    const query = server.ownerDb.selectFrom('users').select('id').where('id', '=', user.id);
    return (await query.executeTakeFirst()) !== undefined;
}

/** Every table in the database's catalog, as schema.table. */
export async function listTableNames(server) {
    const { rows } = await server.dependencies.ownerPool.query(`
        SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
        WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`);
    return rows.map(({ name }) => name);
}

/** The tables in which any column of any row contains one of texts. */
export async function findTablesContaining(server, texts) {
    const matchingNames = [];
    for (const tableName of await listTableNames(server)) {
        const { rowCount } = await server.dependencies.ownerPool.query(
            `SELECT FROM ${tableName} AS stored_row WHERE stored_row::text LIKE ANY ($1) LIMIT 1`,
            [texts.map((text) => `%${text}%`)],
        );
        if (rowCount > 0) {
            matchingNames.push(tableName);
        }
    }
    return matchingNames;
}

async function expectSuccess(responsePromise) {
    const response = await responsePromise;
    expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
    return response.body;
}

async function insertAccountRows({ ownerDb }, { orgId, member }) {
    const [userId, inviteId, time] = [member.id, randomUUID(), START_TIME];
    await ownerDb
        .insertInto('invites')
        .values({
            id: inviteId,
            orgId,
            userId,
            status: 'accepted',
            expiresAt: time,
            createdAt: time,
        })
        .execute();
    await ownerDb
        .insertInto('inviteTokens')
        .values({ tokenHash: `${userId} invite`, inviteId })
        .execute();
    await ownerDb
        .insertInto('passwordResetTokens')
        .values({ tokenHash: randomUUID(), userId, expiresAt: time })
        .execute();
    await ownerDb
        .insertInto('pastActivePeriods')
        .values({ orgId, userId, startedAt: time, endedAt: time })
        .execute();
    await ownerDb
        .insertInto('conversationReads')
        .values({ orgId, memberId: userId, readerId: userId, lastReadSequence: 1 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/**
 * Gives program.member a row in every table, and queued jobs. Each text starts with the returned
 * marker. The program needs placeCheckinEnabled.
 */
export async function populateMember(server, program) {
    const { member, coach, admin } = program;
    const marker = randomUUID();
    const [createdAt, updatedAt] = [START_TIME, START_TIME];
    const memberPath = `/members/${member.id}`;
    const putAsUser = (user, path, body) => expectSuccess(server.as(user).put(path, body));

    await expectSuccess(server.as(member).patch('/me', { displayName: `${marker} name` }));
    const values = { mood: 2, craving: 9, sleepHours: 6.5, updatedAt };
    const checkIn = await putAsUser(member, '/me/check-ins/daily/2027-01-11', {
        ...values,
        note: `${marker} note`,
    });
    await putAsUser(member, '/me/check-ins/weekly/2027-01-11', {
        ...values,
        wins: `${marker} wins`,
        challenges: `${marker} challenges`,
    });
    await putAsUser(member, `/me/journal-entries/${randomUUID()}`, {
        body: `${marker} journal`,
        createdAt,
        updatedAt,
    });
    await putAsUser(member, `/me/gratitude-items/${randomUUID()}`, {
        text: `${marker} gratitude`,
        createdAt,
        updatedAt,
    });
    for (const section of ['triggers', 'copingSteps', 'supportContacts']) {
        await putAsUser(member, `/me/plan/${section}`, { text: `${marker} ${section}`, updatedAt });
    }
    await putAsUser(member, `/me/sobriety-periods/${randomUUID()}`, {
        periodIndex: 0,
        startDate: '2026-11-25',
        updatedAt,
    });
    await putAsUser(member, `/me/place-sessions/${randomUUID()}`, {
        label: `${marker} place`,
        note: `${marker} placeNote`,
        lat: 40.5,
        lng: -74.25,
    });
    await putAsUser(member, '/me/device-token', { token: marker, platform: 'ios' });
    await expectSuccess(
        server.as(member).patch('/me/notification-prefs', { reminderTime: '21:15' }),
    );
    await createMessage(server, member, member, `${marker} message`);

    await createMessage(server, coach, member, `${marker} reply`);
    await putAsUser(coach, `${memberPath}/goals/${randomUUID()}`, {
        title: `${marker} goal`,
        detail: `${marker} detail`,
        updatedAt,
    });
    await putAsUser(coach, `${memberPath}/check-ins/${checkIn.id}/comments/${randomUUID()}`, {
        text: `${marker} comment`,
    });
    await expectSuccess(server.as(coach).get(`${memberPath}/plan`));
    const [alert] = (await expectSuccess(server.as(coach).get('/alerts'))).items;
    await expectSuccess(
        server
            .as(coach)
            .patch(`/alerts/${alert.id}`, { status: 'resolved', note: `${marker} alertNote` }),
    );
    await expectSuccess(
        server.as(admin).patch(`/users/${member.id}`, { houseId: program.otherHouseId }),
    );

    await insertAccountRows(server, program);
    // Both leave a throttling counter.
    await server.anonymous.post('/auth/login', { email: member.email, password: 'incorrect' });
    await requestDeletion(server, member, 'incorrect');
    return marker;
}
