import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { rethrowHouseConflict } from '../houses/conflicts.ts';
import { createInvites } from '../invites/createInvites.ts';
import type { Directory } from './planImport.ts';
import type { ImportPlan, ImportRow } from './schemas.ts';

export async function loadDirectory(db: Database): Promise<Directory> {
    return {
        users: await db
            .selectFrom('users')
            .select(['id', 'email', 'displayName', 'role', 'status'])
            .execute(),
        houses: await db.selectFrom('houses').select(['id', 'name']).execute(),
    };
}

async function createHouses(
    { db, caller }: SessionContext,
    names: string[],
): Promise<Directory['houses']> {
    const { rows } = await sql<Directory['houses'][number]>`
        INSERT INTO houses (org_id, name) SELECT ${caller.orgId}, unnest(${names}::text[])
        RETURNING id, name`
        .execute(db)
        .catch(rethrowHouseConflict);
    return rows;
}

/** Creates the houses and invites of plan, which was made from directory in this transaction. */
export async function applyImport(
    context: SessionContext & { dependencies: Dependencies },
    plan: ImportPlan,
    directory: Directory,
): Promise<void> {
    const rows = plan.rows.filter(({ outcome }) => outcome === 'invite');
    if (rows.length === 0) {
        return;
    }
    const houses = [...directory.houses, ...(await createHouses(context, plan.newHouseNames))];
    const houseIdsByName = new Map(houses.map(({ id, name }) => [name, id]));
    const userIdsByEmail = new Map(directory.users.map(({ id, email }) => [email, id]));

    async function inviteRows(batch: ImportRow[]): Promise<void> {
        const invites = await createInvites(
            context,
            batch.map(({ email, role, displayName, houseName, coachEmail }) => ({
                email,
                role,
                displayName: displayName ?? undefined,
                houseId: houseName && houseIdsByName.get(houseName),
                coachId: coachEmail && userIdsByEmail.get(coachEmail),
            })),
        );
        invites.forEach(({ email, userId }) => userIdsByEmail.set(email, userId));
    }
    // Staff go first, because a member's coach can be in the same file.
    await inviteRows(rows.filter(({ role }) => role !== 'member'));
    await inviteRows(rows.filter(({ role }) => role === 'member'));

    await recordAuditEvent(context, {
        action: 'people_imported',
        details: { inviteCount: rows.length, houseCount: plan.newHouseNames.length },
    });
}
