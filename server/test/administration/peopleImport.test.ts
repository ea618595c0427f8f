import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const CSV = [
    'Name,Email,Role,House,Coach email',
    'Zoë Brontë,zoe@example.org,member,Elm Court,kim@example.org',
    'Kim Ito,kim@example.org,coach,,',
    'Lee Wong,lee@example.org,house manager,oak house,',
    'No Address,,member,Unused House,',
].join('\n');

function postFile(admin, text, path = '/people-imports') {
    return server.as(admin).post(path, { content: Buffer.from(text).toString('base64') });
}

async function listInvitedPeople(admin) {
    return (await server.as(admin).get('/users?status=invited')).body.items;
}

async function listMailRecipients() {
    await server.runQueuedJobs();
    return server.mailer.sentMails.map(({ to }) => to).sort();
}

describe('POST /people-imports/preview', () => {
    it("shows each row's outcome and the houses to be created", async () => {
        const { admin } = await server.createProgram();
        expect((await postFile(admin, CSV, '/people-imports/preview')).body).toMatchObject({
            rows: [
                { outcome: 'invite', coachName: 'Kim Ito' },
                { outcome: 'invite' },
                { outcome: 'invite' },
                { rowNumber: 5, outcome: 'email_missing' },
            ],
            newHouseNames: ['Elm Court'],
        });
    });

    it('invites no one', async () => {
        const { admin } = await server.createProgram();
        await postFile(admin, CSV, '/people-imports/preview');
        expect(await listInvitedPeople(admin)).toEqual([]);
    });

    it('does not reveal an account in another organization', async () => {
        const { admin } = await server.createProgram();
        const { member } = await server.createProgram();
        const { body } = await postFile(admin, `Email\n${member.email}`, '/people-imports/preview');
        expect(body.rows[0].outcome).toBe('invite');
    });
});

describe('POST /people-imports', () => {
    it('invites people with their house, and with a coach from the same file', async () => {
        const { admin } = await server.createProgram();
        await postFile(admin, CSV);
        expect(await listInvitedPeople(admin)).toMatchObject([
            { displayName: 'Kim Ito', role: 'coach', houseName: null },
            { displayName: 'Lee Wong', role: 'house_manager', houseName: 'Oak House' },
            {
                displayName: 'Zoë Brontë',
                role: 'member',
                houseName: 'Elm Court',
                coachName: 'Kim Ito',
            },
        ]);
    });

    it('invites no one twice when repeated', async () => {
        const { admin } = await server.createProgram();
        await postFile(admin, CSV);
        await listMailRecipients();
        await postFile(admin, CSV);
        expect(await listMailRecipients()).toEqual([
            'kim@example.org',
            'lee@example.org',
            'zoe@example.org',
        ]);
    });

    it('invites no one twice when sent twice at once', async () => {
        const { admin } = await server.createProgram();
        const responses = await Promise.all([postFile(admin, CSV), postFile(admin, CSV)]);
        expect(responses.map(({ body }) => body.rows[0].outcome).sort()).toEqual([
            'already_invited',
            'invite',
        ]);
    });

    it('imports 2,000 rows', async () => {
        const { admin } = await server.createProgram();
        const rows = Array.from(
            { length: 2_000 },
            (_, index) => `person${index}@example.org,House ${index % 40}`,
        );
        await postFile(admin, ['Email,House', ...rows].join('\n'));
        expect((await server.as(admin).get('/organization/summary')).body).toMatchObject({
            invitedCount: 2_000,
            houseCount: 42,
        });
    });

    it.each([1.1, 3])('refuses a file of %d MiB', async (mebibyteCount) => {
        const { admin } = await server.createProgram();
        const { body } = await postFile(admin, 'x'.repeat(mebibyteCount * 1024 * 1024));
        expect(body.code).toBe('body_too_large');
    });
});
