import type { Database } from '../../src/db/database.ts';
import { routes } from '../../src/modules/registry.ts';
import type { TestUser } from '../factories.ts';

/** Who may call an operation. An "any" level acts on the caller's own records or scope. */
export type AccessLevel =
    | 'public'
    | 'anyUser'
    | 'anyMember'
    | 'anyStaff'
    | 'anyAdmin'
    | 'memberOrCareTeam'
    | 'careTeam'
    | 'owningMember'
    | 'recipient'
    | 'programAdmin';

export interface ExampleContext {
    ownerDb: Database;
    now: Date;
    /** The organization's date at now. */
    today: string;
    caller: TestUser;
    /** The member whose records the example names. */
    member: TestUser;
}

export interface ExampleRequest {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: Record<string, unknown>;
}

/** One valid request for an operation, shared by the contract tests and the benchmark. */
export interface OperationExample {
    access: AccessLevel;
    /** Creates the records that the request needs. Omitted when the operation has no input. */
    createRequest?(context: ExampleContext): ExampleRequest | Promise<ExampleRequest>;
}

export type OperationExamples = Record<string, OperationExample>;

export function createMemberRequest({ member }: ExampleContext): ExampleRequest {
    return { params: { memberId: member.id } };
}

function formatValue(value: unknown): string {
    return value instanceof Date ? value.toISOString() : String(value);
}

export function formatRequest(
    operationId: string,
    { params = {}, query = {} }: ExampleRequest,
): { method: string; url: string } {
    const route = routes.find((candidate) => candidate.operationId === operationId);
    if (route === undefined) {
        throw new Error(`No route has operationId ${operationId}.`);
    }
    const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(formatValue(params[name])),
    );
    const search = new URLSearchParams(
        Object.entries(query).map(([name, value]): [string, string] => [name, formatValue(value)]),
    );
    return { method: route.method, url: search.size > 0 ? `${path}?${search}` : path };
}
