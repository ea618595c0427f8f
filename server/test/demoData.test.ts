import { beforeEach, expect, it } from 'vitest';
import { seedDemoData } from '../dev/demo/seedDemoData.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();

async function listUnresolvedAlerts() {
    const rows = await server.ownerDb
        .selectFrom('alerts')
        .innerJoin('users', 'users.id', 'alerts.memberId')
        .select(['users.displayName', 'alerts.type'])
        .where('alerts.status', '<>', 'resolved')
        .orderBy('users.displayName')
        .execute();
    return rows.map(({ displayName, type }) => `${displayName}: ${type}`);
}

beforeEach(async () => {
    await server.dependencies.ownerPool.query('TRUNCATE organizations CASCADE');
    await seedDemoData(server.ownerDb, server.clock.now(), 'America/New_York');
});

it('leaves only the scripted alerts unresolved, also after the missed-check-in job', async () => {
    await server.runScheduledJob('record_missed_check_ins');

    expect(await listUnresolvedAlerts()).toEqual([
        'Marcus Webb: high_craving',
        'Sam Kowalski: low_mood_streak',
        'Tasha Bell: missed_checkin',
        'Will Sorensen: missed_checkin',
    ]);
});

it('dates no check-in in the future', async () => {
    const futureCheckIns = await server.ownerDb
        .selectFrom('checkIns')
        .select('id')
        .where('createdAt', '>', server.clock.now().toISOString())
        .execute();

    expect(futureCheckIns).toEqual([]);
});
