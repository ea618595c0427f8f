import type { Database } from '../../db/database.ts';
import { requireDatabaseTimezone } from '../organization/timezoneOptions.ts';
import { getDefaultDisplayName } from './createInvites.ts';
import { INVITED_USER_COLUMNS, issueInvites, type InvitedUser } from './issueInvites.ts';
import { enqueueInviteMails } from './jobs.ts';

interface NewOrganization {
    name: string;
    timezone: string;
    adminEmail: string;
}

/** Finds the administrator that an earlier run invited, provided that no one has joined since. */
function findInvitedFirstAdmin(
    db: Database,
    { name, timezone, adminEmail }: NewOrganization,
): Promise<InvitedUser | undefined> {
    return db
        .selectFrom('users')
        .innerJoin('organizations', 'organizations.id', 'users.orgId')
        .select(INVITED_USER_COLUMNS)
        .where((eb) => eb.and({ name, timezone, email: adminEmail, role: 'admin' }))
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('users as others')
                        .select('others.id')
                        .whereRef('others.orgId', '=', 'users.orgId')
                        .where('others.status', '<>', 'invited'),
                ),
            ),
        )
        .forNoKeyUpdate('users')
        .executeTakeFirst();
}

async function insertOrganization(
    db: Database,
    { name, timezone, adminEmail }: NewOrganization,
    now: Date,
): Promise<InvitedUser> {
    const { id: orgId } = await db
        .insertInto('organizations')
        .values({ name, timezone, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
    return db
        .insertInto('users')
        .values({
            orgId,
            role: 'admin',
            status: 'invited',
            email: adminEmail,
            displayName: getDefaultDisplayName(adminEmail),
            createdAt: now,
        })
        .returning(INVITED_USER_COLUMNS)
        .executeTakeFirstOrThrow();
}

/**
 * Creates an organization, and returns its first administrator's invite link. Repeating it before
 * that invite is accepted replaces the link, since no one else could resend a lost one.
 */
export function createOrganization(
    { ownerDb, now, publicUrl }: { ownerDb: Database; now: Date; publicUrl: string },
    organization: NewOrganization,
): Promise<string> {
    return ownerDb.transaction().execute(async (db) => {
        await requireDatabaseTimezone(db, organization.timezone);
        const admin =
            (await findInvitedFirstAdmin(db, organization)) ??
            (await insertOrganization(db, organization, now));
        const [invite] = await issueInvites({ db, now, publicUrl }, [admin]);
        await enqueueInviteMails(db, [invite!.id]);
        return invite!.link;
    });
}
