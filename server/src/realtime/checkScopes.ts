import { sql } from 'kysely';
import type { UserRole } from '../db/generatedTypes.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Connection } from './Connection.ts';

export interface ScopeRequest {
    connection: Connection;
    /** Omitted to get every member in scope. */
    userIds?: string[];
}

interface ScopeRow {
    requestIndex: number;
    callerRole: UserRole;
    visibleIds: string[];
}

export interface Scope {
    role: UserRole;
    visibleIds: Set<string>;
}

/**
 * Asks the row-level security policies, in one round trip, whom each connection sees now. A
 * connection whose session has ended is closed; the result holds only those that are still open.
 */
export async function checkScopes<Request extends ScopeRequest>(
    { ownerDb, clock }: Dependencies,
    requests: Request[],
): Promise<(Request & Scope)[]> {
    if (requests.length === 0) {
        return [];
    }
    const requestsJson = JSON.stringify(
        requests.map(({ connection, userIds }) => ({ tokenHash: connection.tokenHash, userIds })),
    );
    const { rows } =
        await sql<ScopeRow>`SELECT * FROM check_session_scopes(${requestsJson}, ${clock.now()})`.execute(
            ownerDb,
        );
    const rowsByIndex = new Map(rows.map((row) => [row.requestIndex, row]));
    return requests.flatMap((request, index) => {
        const row = rowsByIndex.get(index);
        if (row === undefined) {
            request.connection.closeForEndedSession();
            return [];
        }
        return request.connection.isOpen
            ? [{ ...request, role: row.callerRole, visibleIds: new Set(row.visibleIds) }]
            : [];
    });
}
