import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const RACE_COUNT = 10;

async function createTwoAdmins() {
    const { admin, orgId } = await server.createProgram();
    return { orgId, admin, otherAdmin: await server.createUser({ orgId, role: 'admin' }) };
}

async function countActiveAdmins(orgId) {
    const admins = await server.ownerDb
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where('role', '=', 'admin')
        .where('status', '=', 'active')
        .execute();
    return admins.length;
}

describe('the last active administrator', () => {
    it.each([{ status: 'deactivated' }, { role: 'coach' }])('is refused %j', async (changes) => {
        const { admin } = await server.createProgram();
        const { body } = await server.as(admin).patch(`/users/${admin.id}`, changes);
        expect(body).toMatchObject({ status: 409, code: 'last_admin' });
    });

    it('is not replaced by an invited administrator', async () => {
        const { admin } = await server.createProgram();
        await server.as(admin).post('/invites', { email: 'kim@example.org', role: 'admin' });
        const { body } = await server.as(admin).patch(`/users/${admin.id}`, { role: 'coach' });
        expect(body.code).toBe('last_admin');
    });

    it('cannot be deleted, even by the database owner', async () => {
        const { admin } = await server.createProgram();
        await expect(
            server.ownerDb.deleteFrom('users').where('id', '=', admin.id).execute(),
        ).rejects.toMatchObject({ constraint: 'users_last_admin' });
    });

    it('remains when two administrators deactivate each other at the same moment', async () => {
        for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex++) {
            const { orgId, admin, otherAdmin } = await createTwoAdmins();
            await Promise.all([
                server.as(admin).patch(`/users/${otherAdmin.id}`, { status: 'deactivated' }),
                server.as(otherAdmin).patch(`/users/${admin.id}`, { status: 'deactivated' }),
            ]);
            expect(await countActiveAdmins(orgId)).toBe(1);
        }
    });

    it("remains when a deletion overlaps the other administrator's uncommitted deactivation", async () => {
        const { orgId, admin, otherAdmin } = await createTwoAdmins();
        const transaction = await server.ownerDb.startTransaction().execute();
        await transaction
            .updateTable('users')
            .set({ status: 'deactivated' })
            .where('id', '=', admin.id)
            .execute();
        const deletion = server.ownerDb
            .deleteFrom('users')
            .where('id', '=', otherAdmin.id)
            .execute()
            .catch((error: unknown) => error);
        await server.waitForBlockedConnection();
        await transaction.commit().execute();
        expect(await deletion).toMatchObject({ constraint: 'users_last_admin' });
        expect(await countActiveAdmins(orgId)).toBe(1);
    });
});
