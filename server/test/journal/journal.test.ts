import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;
let recordId;

beforeEach(async () => {
    program = await server.createProgram();
    recordId = randomUUID();
});

const getTime = (minute) => `2027-01-11T14:0${minute}:00.000Z`;

describe.each([
    { path: '/me/journal-entries', table: 'journalEntries', field: 'body', limit: 20_000 },
    { path: '/me/gratitude-items', table: 'gratitudeItems', field: 'text', limit: 280 },
])('$path', ({ path, table, field, limit }) => {
    function saveRecord(text, minute, { user = program.member, id = recordId } = {}) {
        const body = { [field]: text, createdAt: getTime(minute), updatedAt: getTime(minute) };
        return server.as(user).put(`${path}/${id}`, body);
    }

    function deleteRecord(minute, user = program.member) {
        return server.as(user).delete(`${path}/${recordId}?updatedAt=${getTime(minute)}`);
    }

    async function listTexts(query = '') {
        const { body } = await server.as(program.member).get(`${path}?${query}`);
        return body.items.map((item) => item[field]);
    }

    it('keeps the first createdAt when edited', async () => {
        await saveRecord('first', 1);
        const { body } = await saveRecord('second', 2);
        expect(body).toMatchObject({ [field]: 'second', createdAt: getTime(1) });
    });

    it('answers an older write with the stored record', async () => {
        await saveRecord('newer', 2);
        expect((await saveRecord('older', 1)).body[field]).toBe('newer');
    });

    it('keeps the latest of concurrent writes', async () => {
        await Promise.all([3, 5, 1, 4].map((minute) => saveRecord(`${minute}`, minute)));
        expect(await listTexts()).toEqual(['5']);
    });

    it('pages newest first', async () => {
        await Promise.all(
            [1, 2, 3].map((minute) => saveRecord(`${minute}`, minute, { id: randomUUID() })),
        );
        const { body } = await server.as(program.member).get(`${path}?limit=2`);
        expect(await listTexts(`cursor=${body.nextCursor}`)).toEqual(['1']);
    });

    it.each([
        [limit, 200],
        [limit + 1, 400],
    ])('answers %i emoji with %i', async (count, status) => {
        expect((await saveRecord('🌱'.repeat(count), 1)).status).toBe(status);
    });

    it('refuses an updatedAt more than five minutes ahead', async () => {
        server.clock.setTime(getTime(1));
        expect((await saveRecord('text', 7)).body.code).toBe('clock_skew');
    });

    it('erases the text on deletion', async () => {
        await saveRecord('text', 1);
        await deleteRecord(2);
        const rows = server.ownerDb.selectFrom(table).select(field).where('id', '=', recordId);
        expect(await rows.execute()).toEqual([{ [field]: '' }]);
    });

    it('stays deleted when the creation arrives after the deletion', async () => {
        await deleteRecord(2);
        expect((await saveRecord('text', 1)).status).toBe(200);
        expect(await listTexts()).toEqual([]);
    });

    it('refuses an edit made after the deletion', async () => {
        await deleteRecord(1);
        expect((await saveRecord('text', 2)).body.code).toBe('record_deleted');
    });

    it('keeps an edit that is later than the deletion and arrived first', async () => {
        await saveRecord('text', 2);
        await deleteRecord(1);
        expect(await listTexts()).toEqual(['text']);
    });

    it("is unaffected by another member's writes to the same id", async () => {
        await saveRecord('mine', 1);
        await saveRecord('theirs', 2, { user: program.otherMember });
        await deleteRecord(3, program.otherMember);
        expect(await listTexts()).toEqual(['mine']);
    });

    describe.each(['coach', 'houseManager', 'admin'])('as the %s of its member', (role) => {
        const runAsStaff = (createQuery) =>
            server.runAs(program[role], ({ db }) => createQuery(db).execute());

        beforeEach(() => saveRecord('private', 1));

        it('cannot be listed by HTTP', async () => {
            expect((await server.as(program[role]).get(path)).status).toBe(403);
        });

        it('cannot be changed by HTTP', async () => {
            expect((await saveRecord('changed', 2, { user: program[role] })).status).toBe(403);
        });

        it('cannot be deleted by HTTP', async () => {
            expect((await deleteRecord(2, program[role])).status).toBe(403);
        });

        it('cannot be read or listed by SQL', async () => {
            expect(await runAsStaff((db) => db.selectFrom(table).selectAll())).toEqual([]);
        });

        it('cannot be changed by SQL', async () => {
            await runAsStaff((db) => db.updateTable(table).set({ [field]: 'changed' }));
            expect(await listTexts()).toEqual(['private']);
        });

        it('cannot be deleted by SQL', async () => {
            await expect(runAsStaff((db) => db.deleteFrom(table))).rejects.toThrow(
                'permission denied',
            );
        });

        it('cannot be added to by SQL', async () => {
            const times = { createdAt: getTime(2), updatedAt: getTime(2) };
            const row = { memberId: program.member.id, id: recordId, [field]: 'added', ...times };
            await expect(runAsStaff((db) => db.insertInto(table).values(row))).rejects.toThrow(
                'row-level security',
            );
        });
    });
});

describe('journal search', () => {
    const ENTRY_BODY = 'I didn’t call. Walked home, 100% tired.';
    const searchEntries = (text, user = program.member) =>
        server.as(user).post('/me/journal-entries/search', { text });

    beforeEach(() =>
        server.as(program.member).put(`/me/journal-entries/${recordId}`, {
            body: ENTRY_BODY,
            createdAt: getTime(1),
            updatedAt: getTime(1),
        }),
    );

    it.each(['WALK', ' home  walked ', "didn't", '100%'])('finds the entry by %j', async (text) => {
        expect((await searchEntries(text)).body.items).toMatchObject([{ body: ENTRY_BODY }]);
    });

    it.each(['walked away', 'w%d', 'h_me', '\\'])('finds nothing for %j', async (text) => {
        expect((await searchEntries(text)).body.items).toEqual([]);
    });

    it("finds nothing in another member's journal", async () => {
        expect((await searchEntries('walked', program.otherMember)).body.items).toEqual([]);
    });

    it.each(['coach', 'houseManager', 'admin'])('is refused for the %s', async (role) => {
        expect((await searchEntries('walked', program[role])).status).toBe(403);
    });

    it('logs neither the text nor the member', async () => {
        await searchEntries('walked');
        expect(server.logLines.join('')).not.toMatch(
            new RegExp(`walked|${program.member.id}`, 'i'),
        );
    });
});
