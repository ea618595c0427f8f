import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { memberParamsSchema } from '../../http/fields.ts';
import { createNotFoundError, ProblemError } from '../../http/problem.ts';
import { ALL_ROLES, MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import {
    endStaleSessions,
    ERASED_COORDINATES,
    getPlaceStatus,
    getStaleCutoff,
    hasOwnSession,
} from './queries.ts';
import {
    placeSessionInputSchema,
    placeSessionParamsSchema,
    placeStatusSchema,
    positionFixSchema,
} from './schemas.ts';

function createSessionEndedError(): ProblemError {
    return new ProblemError(409, 'place_session_ended', 'The session placeSessionId has ended.');
}

async function requirePlaceCheckInEnabled({ db, caller }: SessionContext): Promise<void> {
    const { isAllowed } = await db
        .selectNoFrom(
            sql<boolean>`lock_place_checkin_permission(${caller.sessionId})`.as('isAllowed'),
        )
        .executeTakeFirstOrThrow();
    if (!isAllowed) {
        throw new ProblemError(
            409,
            'place_checkin_disabled',
            "The organization's placeCheckinEnabled is false.",
        );
    }
}

export const getMemberPlaceRoute = defineRoute({
    operationId: 'getMemberPlace',
    summary: "Get a member's open place session, or how the last one ended",
    method: 'get',
    path: '/members/{memberId}/place',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    response: placeStatusSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'place');
        return getPlaceStatus(context, context.params.memberId);
    },
});

export const startPlaceSessionRoute = defineRoute({
    operationId: 'startPlaceSession',
    summary: 'Check in to a place. Repeating the request returns the same session',
    method: 'put',
    path: '/me/place-sessions/{placeSessionId}',
    roles: MEMBER_ROLES,
    params: placeSessionParamsSchema,
    body: placeSessionInputSchema,
    response: placeStatusSchema,
    async handler(context) {
        const { db, caller, now, body, params } = context;
        await requirePlaceCheckInEnabled(context);
        await endStaleSessions(db, now);
        await db
            .insertInto('placeSessions')
            .values({
                ...body,
                id: params.placeSessionId,
                orgId: caller.orgId,
                memberId: caller.userId,
                deviceSessionId: caller.sessionId,
                startedAt: now,
                lastFixAt: now,
            })
            .onConflict((conflict) => conflict.doNothing())
            .execute();

        const status = await getPlaceStatus(context, caller.userId);
        if (status.activeSession?.id === params.placeSessionId) {
            return status;
        }
        if (status.activeSession !== null) {
            throw new ProblemError(
                409,
                'place_session_open',
                'The caller has another open place session.',
            );
        }
        throw (await hasOwnSession(context, params.placeSessionId))
            ? createSessionEndedError()
            : createNotFoundError();
    },
});

export const updatePlaceFixRoute = defineRoute({
    operationId: 'updatePlaceFix',
    summary: 'Replace the position of an open place session',
    method: 'put',
    path: '/me/place-sessions/{placeSessionId}/fix',
    roles: MEMBER_ROLES,
    params: placeSessionParamsSchema,
    body: positionFixSchema,
    response: placeStatusSchema,
    async handler(context) {
        const { db, caller, now, body, params } = context;
        const { numUpdatedRows } = await db
            .updateTable('placeSessions')
            .set({
                lat: body.lat,
                lng: body.lng,
                accuracyM: body.accuracyM ?? null,
                lastFixAt: now,
            })
            .where('id', '=', params.placeSessionId)
            .where('endedAt', 'is', null)
            .where('lastFixAt', '>', getStaleCutoff(now))
            .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) {
            throw (await hasOwnSession(context, params.placeSessionId))
                ? createSessionEndedError()
                : createNotFoundError();
        }
        return getPlaceStatus(context, caller.userId);
    },
});

export const endPlaceSessionRoute = defineRoute({
    operationId: 'endPlaceSession',
    summary: 'Check out of a place session. One that has already ended stays as it is',
    method: 'post',
    path: '/me/place-sessions/{placeSessionId}/end',
    roles: MEMBER_ROLES,
    params: placeSessionParamsSchema,
    response: placeStatusSchema,
    async handler(context) {
        const { db, caller, now, params } = context;
        if (!(await hasOwnSession(context, params.placeSessionId))) {
            throw createNotFoundError();
        }
        await endStaleSessions(db, now);
        await db
            .updateTable('placeSessions')
            .set({ ...ERASED_COORDINATES, endedAt: now, endReason: 'member' })
            .where('id', '=', params.placeSessionId)
            .where('endedAt', 'is', null)
            .execute();
        return getPlaceStatus(context, caller.userId);
    },
});
