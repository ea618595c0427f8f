import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ProblemError } from '../http/problem.ts';
import { createDatabase, type Database } from './database.ts';
import type { UserRole, UserStatus } from './generatedTypes.ts';
import { getStatementName } from './preparedStatements.ts';

export interface Caller {
    sessionId: string;
    userId: string;
    orgId: string;
    role: UserRole;
    /** The organization's IANA zone. */
    timezone: string;
}

export interface SessionContext {
    /** The transaction, restricted by row-level security to what caller may see and change. */
    db: Database;
    caller: Caller;
    now: Date;
}

type SessionRow = Caller & { status: UserStatus | null };

async function beginSession(client: pg.PoolClient, tokenHash: string, now: Date): Promise<Caller> {
    // Two statements share one round trip only without bound parameters, hence the literals.
    const results = (await client.query(
        `BEGIN; SELECT session_id AS "sessionId", user_id AS "userId", org_id AS "orgId", role, status, timezone
        FROM authenticate_session(${pg.escapeLiteral(tokenHash)}, ${pg.escapeLiteral(now.toISOString())})`,
    )) as unknown as pg.QueryResult<SessionRow>[];
    const session = results[1]?.rows[0];
    if (session === undefined) {
        throw new ProblemError(401, 'unauthenticated', 'The session token is unknown or expired.');
    }
    const { status, ...caller } = session;
    if (status === null) {
        throw new ProblemError(401, 'account_erased', "The session's account was erased.");
    }
    if (status !== 'active') {
        throw new ProblemError(401, 'account_deactivated', "The session's account is deactivated.");
    }
    return caller;
}

function createTransactionDatabase(client: pg.PoolClient, isOpen: () => boolean): Database {
    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
        // After the transaction, client belongs to another caller.
        if (!isOpen()) {
            throw new Error('A query was issued after its session transaction ended.');
        }
        return client.query({ name: getStatementName(text, values.length), text, values });
    }
    const connection = { query, release: () => undefined } as unknown as PostgresPoolClient;
    return createDatabase({ connect: async () => connection, end: async () => undefined });
}

async function commitTransaction(client: pg.PoolClient): Promise<void> {
    // COMMIT succeeds as a ROLLBACK when the callback caught a failed statement's error.
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') {
        throw new Error('The session transaction was aborted by a failed statement.');
    }
}

/**
 * Runs callback in one transaction as the user of tokenHash, and commits unless it throws.
 * Throws a 401 problem when the session is not an active user's.
 */
export async function runAsSession<Result>(
    pool: pg.Pool,
    tokenHash: string,
    now: Date,
    callback: (context: SessionContext) => Promise<Result>,
): Promise<Result> {
    const client = await pool.connect();
    let isOpen = true;
    try {
        const caller = await beginSession(client, tokenHash, now);
        const result = await callback({
            db: createTransactionDatabase(client, () => isOpen),
            caller,
            now,
        });
        isOpen = false;
        await commitTransaction(client);
        client.release();
        return result;
    } catch (error) {
        isOpen = false;
        await client.query('ROLLBACK').then(
            () => client.release(),
            (rollbackError: Error) => client.release(rollbackError),
        );
        throw error;
    }
}
