import { sql } from 'kysely';
import type { AccessResource } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createNotFoundError } from '../../http/problem.ts';

/**
 * Throws a 404 unless memberId is a member in the caller's scope. With readResource, a staff
 * caller's read is also recorded for the member to see.
 */
export async function requireVisibleMember(
    { db, caller, now }: SessionContext,
    memberId: string,
    readResource?: AccessResource,
): Promise<void> {
    if (caller.role === 'member' && caller.userId === memberId) {
        return;
    }
    await db
        .selectFrom('users')
        .select('id')
        .$if(readResource !== undefined, (query) =>
            query.select(sql`record_access(id, ${readResource}, ${now})`.as('recorded')),
        )
        .where('id', '=', memberId)
        .where('role', '=', 'member')
        .executeTakeFirstOrThrow(createNotFoundError);
}
