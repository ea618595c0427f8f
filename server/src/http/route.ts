import type { Request } from 'express';
import type { z } from 'zod';
import type { UserRole } from '../db/generatedTypes.ts';
import { runAsSession, type SessionContext } from '../db/sessionTransaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { hashToken } from '../utils/tokens.ts';
import { parseInput, ProblemError } from './problem.ts';

type ObjectSchema = z.ZodObject | undefined;
type Schema = z.ZodType | undefined;
type Parsed<Input extends Schema> = Input extends z.ZodType ? z.output<Input> : undefined;
type Returned<Output extends Schema> = Output extends z.ZodType ? z.output<Output> : void;

interface RouteContract<Params, Query, Body, Response> {
    operationId: string;
    summary: string;
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** In OpenAPI form: /members/{memberId}. */
    path: string;
    params?: Params;
    query?: Query;
    body?: Body;
    /** Omitted for a route that answers 204. */
    response?: Response;
    /** Defaults to 200, or to 204 without a response. */
    status?: number;
    maxBodyBytes?: number;
}

interface Input<Params extends Schema, Query extends Schema, Body extends Schema> {
    params: Parsed<Params>;
    query: Parsed<Query>;
    body: Parsed<Body>;
    dependencies: Dependencies;
}

interface PublicContext {
    now: Date;
    /** The client's IP address. */
    address: string;
}

type AnyContract = RouteContract<ObjectSchema, ObjectSchema, Schema, Schema>;

export interface Route extends AnyContract {
    status: number;
    roles: readonly UserRole[] | 'public';
    execute(request: Request, dependencies: Dependencies): Promise<unknown>;
}

function readInput<Params extends Schema, Query extends Schema, Body extends Schema>(
    { params, query, body }: AnyContract,
    request: Request,
    dependencies: Dependencies,
): Input<Params, Query, Body> {
    return {
        params: (params && parseInput(params, request.params, 'params')) as Parsed<Params>,
        query: (query && parseInput(query, request.query, 'query')) as Parsed<Query>,
        body: (body && parseInput(body, request.body, 'body')) as Parsed<Body>,
        dependencies,
    };
}

function getSuccessStatus({ status, response }: AnyContract): number {
    return status ?? (response ? 200 : 204);
}

/** Returns the token of an Authorization header, or throws a 401. */
export function getBearerToken(authorization: string | undefined): string {
    const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
    if (token === undefined) {
        throw new ProblemError(
            401,
            'unauthenticated',
            'The Authorization header has no bearer token.',
        );
    }
    return token;
}

/** Defines a signed-in route. handler runs in one transaction under the caller's policies. */
export function defineRoute<
    Params extends ObjectSchema = undefined,
    Query extends ObjectSchema = undefined,
    Body extends Schema = undefined,
    Response extends Schema = undefined,
>(
    definition: RouteContract<Params, Query, Body, Response> & {
        roles: readonly UserRole[];
        handler: (
            context: SessionContext & Input<Params, Query, Body>,
        ) => Promise<NoInfer<Returned<Response>>>;
    },
): Route {
    const { handler, ...contract } = definition;
    function execute(request: Request, dependencies: Dependencies): Promise<unknown> {
        const tokenHash = hashToken(getBearerToken(request.headers.authorization));
        return runAsSession(
            dependencies.requestPool,
            tokenHash,
            dependencies.clock.now(),
            (session) => {
                if (!contract.roles.includes(session.caller.role)) {
                    throw new ProblemError(
                        403,
                        'forbidden',
                        `The role ${session.caller.role} cannot call ${contract.operationId}.`,
                    );
                }
                return handler({
                    ...session,
                    ...readInput<Params, Query, Body>(contract, request, dependencies),
                });
            },
        );
    }
    return { ...contract, status: getSuccessStatus(contract), execute };
}

/** Defines a route without a session. handler uses dependencies.ownerDb, which has no policies. */
export function definePublicRoute<
    Params extends ObjectSchema = undefined,
    Query extends ObjectSchema = undefined,
    Body extends Schema = undefined,
    Response extends Schema = undefined,
>(
    definition: RouteContract<Params, Query, Body, Response> & {
        handler: (
            context: PublicContext & Input<Params, Query, Body>,
        ) => Promise<NoInfer<Returned<Response>>>;
    },
): Route {
    const { handler, ...contract } = definition;
    function execute(request: Request, dependencies: Dependencies): Promise<unknown> {
        return handler({
            now: dependencies.clock.now(),
            address: request.ip ?? '',
            ...readInput<Params, Query, Body>(contract, request, dependencies),
        });
    }
    return { ...contract, status: getSuccessStatus(contract), roles: 'public', execute };
}
