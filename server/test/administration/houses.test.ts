import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('houses', () => {
    it("lists only the organization's houses, by name, with their occupants", async () => {
        await server.createProgram();
        const { admin } = await server.createProgram();
        await server.as(admin).post('/houses', { name: ' birch Court ' });
        expect((await server.as(admin).get('/houses')).body.items).toMatchObject([
            { name: 'birch Court', memberCount: 0, staffCount: 0 },
            { name: 'Maple Street House', memberCount: 1, staffCount: 1 },
            { name: 'Oak House', memberCount: 1, staffCount: 1 },
        ]);
    });

    it("counts only members in a coach's scope", async () => {
        const { coach } = await server.createProgram();
        const { body } = await server.as(coach).get('/houses');
        expect(body.items).toMatchObject([{ memberCount: 1 }, { memberCount: 0 }]);
    });

    it('refuses a name that differs from another only in case', async () => {
        const { admin } = await server.createProgram();
        const { body } = await server.as(admin).post('/houses', { name: 'OAK HOUSE' });
        expect(body).toMatchObject({ status: 409, code: 'house_name_taken' });
    });

    it('renames a house', async () => {
        const { admin, member, houseId } = await server.createProgram();
        await server.as(admin).patch(`/houses/${houseId}`, { name: 'Maple Court' });
        expect((await server.as(member).get('/me')).body.user.houseName).toBe('Maple Court');
    });

    it('refuses to remove an occupied house', async () => {
        const { admin, houseId } = await server.createProgram();
        const { body } = await server.as(admin).delete(`/houses/${houseId}`);
        expect(body).toMatchObject({ status: 409, code: 'house_not_empty' });
    });

    it('removes a house whose occupants are all deactivated', async () => {
        const { admin, member, houseManager, houseId } = await server.createProgram();
        for (const { id } of [member, houseManager]) {
            await server.as(admin).patch(`/users/${id}`, { status: 'deactivated' });
        }
        expect((await server.as(admin).delete(`/houses/${houseId}`)).status).toBe(204);
    });

    it("answers 404 for another organization's house", async () => {
        const { admin } = await server.createProgram();
        const { houseId } = await server.createProgram();
        expect((await server.as(admin).delete(`/houses/${houseId}`)).status).toBe(404);
    });
});
