import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
    type PageQuery,
} from '../../http/pagination.ts';
import type { AccessRecord, DataViewer } from './schemas.ts';

/** The inverse of the policy select_in_scope on users; dataAccess.test.ts compares the two. */
export async function listDataViewers({ db, caller }: SessionContext): Promise<DataViewer[]> {
    const { rows } = await sql<DataViewer>`
        SELECT staff.id, staff.display_name, staff.role,
            staff.id IS NOT DISTINCT FROM member.coach_id AS is_coach
        FROM users member
        JOIN users staff ON staff.org_id = member.org_id
            AND staff.role <> 'member' AND staff.status = 'active'
        WHERE member.id = ${caller.userId} AND (
            staff.role = 'admin'
            OR (staff.role = 'coach' AND staff.id = member.coach_id)
            OR (staff.role = 'house_manager' AND staff.house_id = member.house_id)
        )
        ORDER BY is_coach DESC, staff.role, staff.display_name`.execute(db);
    return rows;
}

/** Lists staff reads of the caller's data, newest first. */
export async function listAccessRecords(
    { db, caller }: SessionContext,
    { cursor, limit }: PageQuery,
): Promise<Page<AccessRecord>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    let query = db
        .selectFrom('accessRecords as record')
        .leftJoin('users', 'users.id', 'record.readerId')
        .select(['record.id', 'displayName as readerName', 'resource', 'record.createdAt'])
        .where('memberId', '=', caller.userId);
    if (sortKey !== undefined) {
        query = query.where(sql<boolean>`(record.created_at, record.id) < (${sql.join(sortKey)})`);
    }
    const rows = await query
        .orderBy('record.createdAt', 'desc')
        .orderBy('record.id', 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
