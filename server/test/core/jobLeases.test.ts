import { expect, it, onTestFinished, vi } from 'vitest';
import { renewJobLeases } from '../../src/jobs/leases.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { ownerPool } = server.dependencies;

async function createLockedJob(lockAge) {
    const { rows } = await ownerPool.query(
        "SELECT id FROM graphile_worker.add_job('delete_old_notifications')",
    );
    await ownerPool.query(
        "UPDATE graphile_worker._private_jobs SET locked_by = 'pool', locked_at = now() - $2::interval WHERE id = $1",
        [rows[0].id, lockAge],
    );
    return String(rows[0].id);
}

async function getLockHolder(jobId) {
    const { rows } = await ownerPool.query(
        'SELECT locked_by FROM graphile_worker.jobs WHERE id = $1',
        [jobId],
    );
    return rows[0].locked_by;
}

it('releases a job whose lease has expired', async () => {
    const jobId = await createLockedJob('1 minute');
    await renewJobLeases(server.ownerDb, []);
    expect(await getLockHolder(jobId)).toBeNull();
});

it("keeps another process's job whose lease is current", async () => {
    const jobId = await createLockedJob('0 seconds');
    await renewJobLeases(server.ownerDb, []);
    expect(await getLockHolder(jobId)).toBe('pool');
});

it('keeps a job that this process is still running', async () => {
    const jobId = await createLockedJob('1 minute');
    await renewJobLeases(server.ownerDb, [jobId]);
    expect(await getLockHolder(jobId)).toBe('pool');
});

it("runs a dead process's job once a worker has started", async () => {
    const jobId = await createLockedJob('1 minute');
    onTestFinished(await startWorker(server.dependencies));
    const selectJob = () =>
        ownerPool.query('SELECT FROM graphile_worker.jobs WHERE id = $1', [jobId]);
    await vi.waitUntil(async () => (await selectJob()).rowCount === 0, {
        timeout: 45_000,
        interval: 200,
    });
});
