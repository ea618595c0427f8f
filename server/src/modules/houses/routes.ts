import { sql } from 'kysely';
import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { lockAdministration } from '../people/queries.ts';
import { rethrowHouseConflict } from './conflicts.ts';
import { getHouse, selectHouses } from './queries.ts';
import { houseBodySchema, houseParamsSchema, houseSchema } from './schemas.ts';

export const listHousesRoute = defineRoute({
    operationId: 'listHouses',
    summary: "List all of the organization's houses by name",
    method: 'get',
    path: '/houses',
    roles: STAFF_ROLES,
    response: createPageSchema(houseSchema),
    async handler({ db }) {
        const items = await selectHouses(db)
            .orderBy(sql`lower(houses.name)`)
            .execute();
        return { items, nextCursor: null };
    },
});

export const createHouseRoute = defineRoute({
    operationId: 'createHouse',
    summary: 'Add a house',
    method: 'post',
    path: '/houses',
    roles: ADMIN_ROLES,
    body: houseBodySchema,
    response: houseSchema,
    status: 201,
    async handler(context) {
        const { db, caller, body } = context;
        const house = await db
            .insertInto('houses')
            .values({ orgId: caller.orgId, name: body.name })
            .returning(['id', 'name'])
            .executeTakeFirstOrThrow()
            .catch(rethrowHouseConflict);
        await recordAuditEvent(context, {
            action: 'house_created',
            details: { houseName: house.name },
        });
        return { ...house, memberCount: 0, staffCount: 0 };
    },
});

export const renameHouseRoute = defineRoute({
    operationId: 'renameHouse',
    summary: 'Rename a house',
    method: 'patch',
    path: '/houses/{houseId}',
    roles: ADMIN_ROLES,
    params: houseParamsSchema,
    body: houseBodySchema,
    response: houseSchema,
    async handler(context) {
        const { db, params, body } = context;
        const house = await getHouse(db, params.houseId);
        if (body.name !== house.name) {
            await db
                .updateTable('houses')
                .set({ name: body.name })
                .where('id', '=', house.id)
                .execute()
                .catch(rethrowHouseConflict);
            await recordAuditEvent(context, {
                action: 'house_renamed',
                details: { houseName: body.name, previousHouseName: house.name },
            });
        }
        return { ...house, name: body.name };
    },
});

export const deleteHouseRoute = defineRoute({
    operationId: 'deleteHouse',
    summary: 'Remove a house that has no invited or active users',
    method: 'delete',
    path: '/houses/{houseId}',
    roles: ADMIN_ROLES,
    params: houseParamsSchema,
    async handler(context) {
        const { db, params } = context;
        // An import resolves house names under the same lock.
        await lockAdministration(context);
        const house = await getHouse(db, params.houseId);
        await db
            .updateTable('users')
            .set({ houseId: null })
            .where('houseId', '=', house.id)
            .where('status', '=', 'deactivated')
            .execute();
        await db
            .deleteFrom('houses')
            .where('id', '=', house.id)
            .execute()
            .catch(rethrowHouseConflict);
        await recordAuditEvent(context, {
            action: 'house_deleted',
            details: { houseName: house.name },
        });
    },
});
