import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { listTableNames, populateMember, requestDeletion } from './support.ts';

/** For each exported table, texts of populateMember's rows. MARKER stands for its marker. */
const EXPECTED_TEXTS = {
    access_records: ['Maya Okafor viewed your recovery plan'],
    check_in_comments: ['Comment from Maya Okafor', 'MARKER comment'],
    check_ins: [
        'Mood 2 of 5, cravings 9 of 10, sleep 6.5 h',
        'MARKER note',
        'MARKER wins',
        'MARKER challenges',
    ],
    deletion_requests: ['To be deleted: February 10, 2027'],
    goals: ['MARKER goal', 'MARKER detail'],
    gratitude_items: ['MARKER gratitude'],
    houses: ['House: Oak House'],
    journal_entries: ['MARKER journal'],
    messages: ['MARKER message', 'MARKER reply'],
    notification_prefs: ['Reminder at 21:15: on'],
    notifications: ['New comment'],
    organizations: ['Program: Riverside Recovery'],
    place_sessions: ['MARKER place', 'MARKER placeNote', 'Location: 40.5, -74.25'],
    recovery_plans: ['MARKER triggers', 'MARKER copingSteps', 'MARKER supportContacts'],
    sessions: ['Signed in January 11, 2027'],
    sobriety_periods: ['Since November 25, 2026'],
    users: ['Name: MARKER name', '@example.org'],
};

const OMITTED_TABLES = {
    secrets: [
        'credentials',
        'deletion_cancel_tokens',
        'device_tokens',
        'invite_tokens',
        'password_reset_tokens',
        'rate_limits',
    ],
    staffRecords: ['alert_occurrences', 'alerts', 'audit_events', 'invites', 'past_active_periods'],
    bookkeeping: ['conversation_reads', 'conversations'],
};

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram({ placeCheckinEnabled: true });
});

async function exportText(user) {
    return (await server.as(user).get('/me/export')).body.content;
}

function saveJournalEntry(body, id = randomUUID()) {
    return server
        .as(program.member)
        .put(`/me/journal-entries/${id}`, { body, createdAt: START_TIME, updatedAt: START_TIME });
}

it('accounts for every table as exported or deliberately omitted', async () => {
    const tableNames = (await listTableNames(server)).filter((name) => name.startsWith('public.'));
    const knownNames = [...Object.keys(EXPECTED_TEXTS), ...Object.values(OMITTED_TABLES).flat()];
    expect(tableNames.sort()).toEqual(knownNames.map((name) => `public.${name}`).sort());
});

it("holds the member's rows of every exported table", async () => {
    const marker = await populateMember(server, program);
    await requestDeletion(server, program.member);
    const content = await exportText(program.member);
    for (const text of Object.values(EXPECTED_TEXTS).flat()) {
        expect(content).toContain(text.replace('MARKER', marker));
    }
});

it("omits staff's notes on alerts", async () => {
    await populateMember(server, program);
    expect(await exportText(program.member)).not.toContain('alertNote');
});

it.each(['otherMember', 'coach', 'admin'])("gives %s nothing of the member's", async (userName) => {
    const marker = await populateMember(server, program);
    expect(await exportText(program[userName])).not.toContain(marker);
});

it("is a plain-text file named after the organization's date", async () => {
    server.clock.setTime('2027-01-12T03:00:00Z');
    expect((await server.as(program.member).get('/me/export')).body).toMatchObject({
        fileName: 'handrail-data-2027-01-11.txt',
        mimeType: 'text/plain',
    });
});

it('keeps markup, formulas and emoji as they were typed', async () => {
    const body = '=SUM(A1) <script>alert("x")</script> & **bold** 🙂';
    await saveJournalEntry(body);
    expect(await exportText(program.member)).toContain(body);
});

it('indents every line of a text, so that it cannot pass for a section', async () => {
    await saveJournalEntry('First\r\nMessages\u2028========');
    expect(await exportText(program.member)).toContain('\n    First\n    Messages\n    ========\n');
});

it('omits a deleted journal entry', async () => {
    const id = randomUUID();
    await saveJournalEntry('Text', id);
    await server
        .as(program.member)
        .delete(`/me/journal-entries/${id}?updatedAt=2027-01-11T15:01:00Z`);
    expect(await exportText(program.member)).toContain('Journal\n=======\n\nNothing recorded.');
});
