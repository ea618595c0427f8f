import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo/seedDemoData.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { ownerPool } = server.dependencies;

const isStaff = (caller) => caller.role !== 'member';
const isInOrganization = (row, caller) => row.org_id === caller.org_id;
const isAdminOf = (row, caller) => caller.role === 'admin' && isInOrganization(row, caller);
const isMemberInScope = (row, caller) => caller.memberIds.has(row.member_id);
const isOwnMemberRow = (row, caller) => row.member_id === caller.id;
const isOwnUserRow = (row, caller) => row.user_id === caller.id;
const isStaffInScope = (row, caller) => isStaff(caller) && isMemberInScope(row, caller);

/** The rows of each table that a caller may read, stated independently of the policies. */
const READ_RULES = {
    organizations: (row, caller) => row.id === caller.org_id,
    houses: isInOrganization,
    users: (row, caller) =>
        caller.memberIds.has(row.id) || (isStaff(row) && isInOrganization(row, caller)),
    credentials: isOwnUserRow,
    sessions: isOwnUserRow,
    notification_prefs: isOwnUserRow,
    device_tokens: isOwnUserRow,
    notifications: (row, caller) =>
        isOwnUserRow(row, caller) && (row.member_id === null || isMemberInScope(row, caller)),
    check_ins: isMemberInScope,
    check_in_comments: isMemberInScope,
    sobriety_periods: isMemberInScope,
    goals: isMemberInScope,
    recovery_plans: isMemberInScope,
    conversations: isMemberInScope,
    conversation_reads: isMemberInScope,
    messages: isMemberInScope,
    place_sessions: isMemberInScope,
    alerts: isStaffInScope,
    alert_occurrences: isStaffInScope,
    journal_entries: isOwnMemberRow,
    gratitude_items: isOwnMemberRow,
    access_records: (row, caller) => isOwnMemberRow(row, caller) || isAdminOf(row, caller),
    deletion_requests: (row, caller) => isOwnUserRow(row, caller) || isAdminOf(row, caller),
    invites: isAdminOf,
    audit_events: isAdminOf,
    past_active_periods: isAdminOf,
};
const UNREADABLE_TABLES = [
    'invite_tokens',
    'password_reset_tokens',
    'deletion_cancel_tokens',
    'rate_limits',
];

function isInScope(member, user) {
    const scopeByRole = {
        member: member.id === user.id,
        coach: member.coach_id === user.id,
        house_manager: member.house_id !== null && member.house_id === user.house_id,
        admin: member.org_id === user.org_id,
    };
    return scopeByRole[user.role];
}

async function createCallers() {
    const { rows: users } = await ownerPool.query('SELECT * FROM users');
    const members = users.filter((user) => !isStaff(user));
    return Promise.all(
        users
            .filter((user) => user.status === 'active')
            .map(async (user) => ({
                ...user,
                token: await createSession(server.ownerDb, user.id, server.clock.now()),
                memberIds: new Set(
                    members.filter((member) => isInScope(member, user)).map(({ id }) => id),
                ),
            })),
    );
}

let callers;

beforeAll(async () => {
    await seedDemoData(server.ownerDb, server.clock.now(), 'America/New_York');
    const { orgId } = await server.createProgram();
    await server.createUser({ orgId, role: 'house_manager', houseId: null });
    await server.createUser({ orgId, role: 'member', houseId: null, coachId: null });
    callers = await createCallers();
    // The demo data leaves these tables empty.
    await ownerPool.query(`
        INSERT INTO device_tokens (session_id, user_id, token, platform) SELECT id, user_id, id, 'ios' FROM sessions;
        INSERT INTO notification_prefs (user_id) SELECT id FROM users ON CONFLICT DO NOTHING;
        INSERT INTO past_active_periods (org_id, user_id, started_at, ended_at) SELECT org_id, id, now(), now() FROM users`);
});

function runQuery(caller, statement) {
    return server.runAs(caller, async ({ db }) => (await sql.raw(statement).execute(db)).rows);
}

describe('the catalog', () => {
    async function listTables(condition) {
        const { rows } = await ownerPool.query(
            `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') AND ${condition}`,
        );
        return rows.map((row) => row.relname).sort();
    }

    it('has no table or view without row-level security and a policy', async () => {
        expect(
            await listTables('NOT (relrowsecurity AND oid IN (SELECT polrelid FROM pg_policy))'),
        ).toEqual([]);
    });

    it('has no table that this file leaves out', async () => {
        expect(await listTables('true')).toEqual(
            [...Object.keys(READ_RULES), ...UNREADABLE_TABLES].sort(),
        );
    });

    it('has no SECURITY DEFINER function without a fixed search_path', async () => {
        const { rows } = await ownerPool.query(
            "SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef AND proconfig IS NULL",
        );
        expect(rows).toEqual([]);
    });
});

describe('a query without a WHERE clause', () => {
    it.each(Object.entries(READ_RULES))(
        "returns each user's own scope of %s",
        async (table, isReadable) => {
            const { rows } = await ownerPool.query(`SELECT ctid, * FROM ${table}`);
            expect(rows.length).toBeGreaterThan(0);
            for (const caller of callers) {
                const visibleRows = await runQuery(caller, `SELECT ctid FROM ${table}`);
                const expectedRows = rows.filter((row) => isReadable(row, caller));
                expect(visibleRows.map((row) => row.ctid).sort(), caller.email).toEqual(
                    expectedRows.map((row) => row.ctid).sort(),
                );
            }
        },
    );

    it.each([...UNREADABLE_TABLES, 'graphile_worker.jobs'])('is denied on %s', async (table) => {
        const admin = callers.find((caller) => caller.role === 'admin');
        await expect(runQuery(admin, `SELECT * FROM ${table}`)).rejects.toThrow(
            'permission denied',
        );
    });
});

describe('a write under the policies', () => {
    it.each(['check_ins', 'sobriety_periods', 'recovery_plans', 'place_sessions'])(
        'changes no row of %s for staff',
        async (table) => {
            for (const caller of callers.filter(isStaff)) {
                expect(
                    await runQuery(caller, `UPDATE ${table} SET member_id = member_id RETURNING 1`),
                ).toEqual([]);
            }
        },
    );

    it("cannot raise the caller's own role", async () => {
        const coach = callers.find((caller) => caller.role === 'coach');
        await expect(runQuery(coach, "UPDATE users SET role = 'admin'")).rejects.toThrow(
            'only by an admin',
        );
    });

    it("cannot change another user's email as an administrator", async () => {
        const { admin } = await server.createProgram();
        await expect(runQuery(admin, "UPDATE users SET email = 'new' || email")).rejects.toThrow(
            'only by its user',
        );
    });

    it('cannot refer to a house in another organization', async () => {
        const [{ admin }, { houseId }] = [
            await server.createProgram(),
            await server.createProgram(),
        ];
        await expect(runQuery(admin, `UPDATE users SET house_id = '${houseId}'`)).rejects.toThrow(
            'users_house_fkey',
        );
    });
});
