import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { idSchema } from '../../http/fields.ts';
import { createNotFoundError, ProblemError } from '../../http/problem.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { requireHouse } from '../houses/queries.ts';
import { validateCoachAssignment } from '../people/coachAssignment.ts';
import { lockAdministration } from '../people/queries.ts';
import { createInvites } from './createInvites.ts';
import { INVITED_USER_COLUMNS, issueInvites, type InvitedUser } from './issueInvites.ts';
import { enqueueInviteMails } from './jobs.ts';
import { inviteeSchema, inviteSchema } from './schemas.ts';

const inviteParamsSchema = z.object({ inviteId: idSchema });

/** Locks the user of inviteId, or throws when that user can no longer accept an invite. */
async function lockInvitedUser(db: Database, inviteId: string): Promise<InvitedUser> {
    const { status, ...user } = await db
        .selectFrom('invites')
        .innerJoin('users', 'users.id', 'invites.userId')
        .select([...INVITED_USER_COLUMNS, 'users.status'])
        .where('invites.id', '=', inviteId)
        .forNoKeyUpdate('users')
        .executeTakeFirstOrThrow(createNotFoundError);
    if (status !== 'invited') {
        throw new ProblemError(409, 'invite_used', `The user of inviteId is ${status}.`);
    }
    return user;
}

export const createInviteRoute = defineRoute({
    operationId: 'createInvite',
    summary: 'Invite a person by email, replacing any earlier invite of theirs',
    method: 'post',
    path: '/invites',
    roles: ADMIN_ROLES,
    body: inviteeSchema,
    response: inviteSchema,
    status: 201,
    async handler(context) {
        const { role, houseId, coachId } = context.body;
        // The lock keeps the house, the coach and the invitee's own members from changing meanwhile.
        await lockAdministration(context);
        if (houseId) {
            await requireHouse(context.db, houseId);
        }
        if (coachId) {
            await validateCoachAssignment(context.db, role, coachId);
        }
        const [invite] = await createInvites(context, [context.body]);
        await recordAuditEvent(context, {
            action: 'invite_created',
            targetUserId: invite!.userId,
            details: { role },
        });
        return invite!;
    },
});

export const resendInviteRoute = defineRoute({
    operationId: 'resendInvite',
    summary: "Revoke a person's earlier links and send a new invite",
    method: 'post',
    path: '/invites/{inviteId}/resend',
    roles: ADMIN_ROLES,
    params: inviteParamsSchema,
    response: inviteSchema,
    async handler(context) {
        const { db, now, params, dependencies } = context;
        const user = await lockInvitedUser(db, params.inviteId);
        const [invite] = await issueInvites({ db, now, publicUrl: dependencies.publicUrl }, [user]);
        await enqueueInviteMails(db, [invite!.id]);
        await recordAuditEvent(context, { action: 'invite_resent', targetUserId: user.userId });
        return invite!;
    },
});

export const revokeInviteRoute = defineRoute({
    operationId: 'revokeInvite',
    summary: "Revoke every link of the invite's person",
    method: 'post',
    path: '/invites/{inviteId}/revoke',
    roles: ADMIN_ROLES,
    params: inviteParamsSchema,
    async handler(context) {
        const { userId } = await lockInvitedUser(context.db, context.params.inviteId);
        // By user, because another administrator may have replaced inviteId with a resend.
        const { numUpdatedRows } = await context.db
            .updateTable('invites')
            .set({ status: 'revoked' })
            .where('userId', '=', userId)
            .where('status', '=', 'pending')
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) {
            await recordAuditEvent(context, { action: 'invite_revoked', targetUserId: userId });
        }
    },
});
