import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
} from '../../http/pagination.ts';
import type { AuditEntry, AuditLogQuery } from './schemas.ts';

const SOURCES = {
    change: sql`
        SELECT id, action, actor_id, target_user_id, related_user_id, details, created_at
        FROM audit_events`,
    access: sql`
        SELECT id, 'member_data_read' AS action, reader_id AS actor_id, member_id AS target_user_id,
            NULL::uuid AS related_user_id, jsonb_build_object('resource', resource) AS details,
            created_at
        FROM access_records`,
};

/** Lists administrators' changes and staff reads together, newest first. */
export async function listAuditEntries(
    { db, caller }: SessionContext,
    { kind, cursor, limit }: AuditLogQuery,
): Promise<Page<AuditEntry>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    const cursorFilter = sortKey ? sql`AND (created_at, id) < (${sql.join(sortKey)})` : sql``;
    // Each source is limited before the union, so that it reads one page of its index.
    const pages = (kind ? [SOURCES[kind]] : Object.values(SOURCES)).map(
        (source) => sql`(
            ${source} WHERE org_id = ${caller.orgId} ${cursorFilter}
            ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}
        )`,
    );
    const { rows } = await sql<AuditEntry>`
        SELECT id, action, details, created_at,
            (SELECT display_name FROM users WHERE users.id = actor_id) AS actor_name,
            (SELECT display_name FROM users WHERE users.id = target_user_id) AS target_name,
            (SELECT display_name FROM users WHERE users.id = related_user_id) AS related_name
        FROM (${sql.join(pages, sql` UNION ALL `)}) entries
        ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`.execute(db);
    return createPage(rows, limit, (entry) => [entry.createdAt, entry.id]);
}
