import { sql } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_NAME_LENGTH } from '../../http/fields.ts';
import { createEmailTakenError } from '../auth/errors.ts';
import { issueInvites, type InvitedUser } from './issueInvites.ts';
import { enqueueInviteMails } from './jobs.ts';
import type { Invite, Invitee } from './schemas.ts';

/** Stands in for the displayName of a person who was invited without one. */
export function getDefaultDisplayName(email: string): string {
    return email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
}

/** Returns no row for an email whose user is active or deactivated. */
async function upsertInvitedUsers(
    { db, caller, now }: SessionContext,
    people: Invitee[],
): Promise<InvitedUser[]> {
    const { rows } = await sql<InvitedUser>`
        INSERT INTO users (org_id, status, created_at, email, role, display_name, house_id, coach_id)
        SELECT ${caller.orgId}, 'invited', ${now}, email, role,
            coalesce(
                given_name,
                (SELECT display_name FROM users WHERE email = person.email AND org_id = ${caller.orgId}),
                default_name
            ),
            house_id, coach_id
        FROM unnest(
            ${people.map(({ email }) => email)}::text[],
            ${people.map(({ role }) => role)}::user_role[],
            ${people.map(({ displayName }) => displayName ?? null)}::text[],
            ${people.map(({ email }) => getDefaultDisplayName(email))}::text[],
            ${people.map(({ houseId }) => houseId ?? null)}::uuid[],
            ${people.map(({ coachId }) => coachId ?? null)}::uuid[]
        ) AS person (email, role, given_name, default_name, house_id, coach_id)
        ORDER BY email
        ON CONFLICT (email, org_id) DO UPDATE
        SET role = excluded.role, display_name = excluded.display_name,
            house_id = excluded.house_id, coach_id = excluded.coach_id
        WHERE users.status = 'invited'
        RETURNING id AS user_id, org_id, email, role, display_name, house_id, coach_id`.execute(db);
    return rows;
}

/**
 * Invites people, and enqueues their mails, in a fixed number of statements. The result is in the
 * order of people. The caller holds lockAdministration, has checked each houseId and coachId and
 * that the emails are distinct, and records the audit event.
 * Throws email_taken for an active or deactivated user.
 */
export async function createInvites(
    context: SessionContext & { dependencies: Pick<Dependencies, 'publicUrl'> },
    people: Invitee[],
): Promise<Invite[]> {
    const { db, now, dependencies } = context;
    const upsertedUsers = await upsertInvitedUsers(context, people);
    const usersByEmail = new Map(upsertedUsers.map((user) => [user.email, user]));
    const users = people.map(({ email }) => {
        const user = usersByEmail.get(email);
        if (user === undefined) {
            throw createEmailTakenError();
        }
        return user;
    });

    // An invited coach can already have members, and can be invited again in another role.
    const nonCoachIds = users
        .filter(({ role }) => role === 'member' || role === 'house_manager')
        .map(({ userId }) => userId);
    await sql`UPDATE users SET coach_id = NULL WHERE coach_id = ANY(${nonCoachIds}::uuid[])`.execute(
        db,
    );

    const invites = await issueInvites({ db, now, publicUrl: dependencies.publicUrl }, users);
    await enqueueInviteMails(
        db,
        invites.map(({ id }) => id),
    );
    return invites;
}
