import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB, UserRole } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createTextSchema, idSchema, MAX_NAME_LENGTH } from '../../http/fields.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { selectUsers } from '../me/queries.ts';
import type { Coach, PeopleQuery, Person } from './schemas.ts';

export const COACH_ROLES: readonly UserRole[] = ['coach', 'admin'];

const sortKeySchema = z.tuple([createTextSchema(MAX_NAME_LENGTH), idSchema]);
const foldedName = sql`fold_text(users.display_name)`;
const coachedMemberCount = sql<number>`(
    SELECT count(*) FROM users members
    WHERE members.coach_id = users.id AND members.status <> 'deactivated'
)`.as('coachedMemberCount');

function selectPeople({ db, now }: SessionContext): SelectQueryBuilder<DB, 'users', Person> {
    // A resend within the same millisecond ties on created_at, so a revoked invite sorts last.
    const latestInvite = sql<Person['invite']>`(
        SELECT json_build_object(
            'id', id,
            'status', CASE WHEN status = 'pending' AND expires_at <= ${now} THEN 'expired' ELSE status::text END,
            'expiresAt', to_char(expires_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        )
        FROM invites WHERE invites.user_id = users.id
        ORDER BY created_at DESC, status = 'revoked' LIMIT 1
    )`;
    return selectUsers(db).select([coachedMemberCount, latestInvite.as('invite')]);
}

export function getPerson(context: SessionContext, userId: string): Promise<Person> {
    return selectPeople(context)
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listPeople(
    context: SessionContext,
    { search, role, status, coach, cursor, limit }: PeopleQuery,
): Promise<Page<Person>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    let query = selectPeople(context);
    if (search) {
        query = query.where(
            sql<boolean>`strpos(${foldedName} || ' ' || users.email, fold_text(${search})) > 0`,
        );
    }
    if (role) {
        query = query.where('users.role', '=', role);
    }
    if (status) {
        query = query.where('users.status', '=', status);
    }
    if (coach === 'none') {
        query = query
            .where('users.role', '=', 'member')
            .where('users.status', '<>', 'deactivated')
            .where('users.coachId', 'is', null);
    }
    if (sortKey) {
        const [displayName, id] = sortKey;
        query = query.where(
            sql<boolean>`(${foldedName}, users.id) > (fold_text(${displayName}), ${id})`,
        );
    }
    const rows = await query
        .orderBy(foldedName)
        .orderBy('users.id')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, (person) => [person.displayName, person.id]);
}

/** Selects everyone who can be assigned as a member's coach. */
export function selectCoaches(db: Database): SelectQueryBuilder<DB, 'users', Coach> {
    return db
        .selectFrom('users')
        .select(['id', 'displayName', 'role', 'status', coachedMemberCount])
        .where('role', 'in', COACH_ROLES)
        .where('status', '<>', 'deactivated')
        .orderBy(foldedName);
}

/** Waits for, then excludes, other changes to the organization's people until the commit. */
export async function lockAdministration({ db, caller }: SessionContext): Promise<void> {
    await sql`SELECT lock_administration(${caller.orgId})`.execute(db);
}
