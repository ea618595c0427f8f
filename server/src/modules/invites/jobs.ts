import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';
import { createToken } from '../../utils/tokens.ts';
import { createInviteLink, INVITE_LIFETIME_DAYS } from './issueInvites.ts';

// A higher priority runs later. An import queues up to 2,000 mails, each of which can wait for an
// SMTP timeout, and a support alert's push must not wait for them.
const MAIL_PRIORITY = 2;

export const sendInviteMailJob: Job<{ inviteId: string }> = {
    name: 'send_invite_mail',
    async run({ inviteId }, { ownerDb, mailer, clock, publicUrl }) {
        const invite = await ownerDb
            .selectFrom('invites')
            .innerJoin('users', 'users.id', 'invites.userId')
            .select('users.email')
            .where('invites.id', '=', inviteId)
            .where('invites.status', '=', 'pending')
            .where('invites.expiresAt', '>', clock.now().toISOString())
            .where('users.status', '=', 'invited')
            .executeTakeFirst();
        if (invite === undefined) {
            return;
        }
        const { token, tokenHash } = createToken();
        await ownerDb.insertInto('inviteTokens').values({ tokenHash, inviteId }).execute();
        // Others may read this inbox, so the text names no person, program or recovery term.
        await mailer.send({
            to: invite.email,
            subject: 'Your invite to Handrail',
            text: [
                'You have been invited to Handrail. Open this link on your phone to set up your account:',
                createInviteLink(publicUrl, token),
                `The link works once, within ${INVITE_LIFETIME_DAYS} days. If you were not expecting it, you can ignore this email.`,
            ].join('\n\n'),
        });
    },
};

/** Enqueues one mail job for each of inviteIds, in one statement. */
export async function enqueueInviteMails(db: Database, inviteIds: string[]): Promise<void> {
    await sql`
        SELECT enqueue_job(${sendInviteMailJob.name}, json_build_object('inviteId', id), ${MAIL_PRIORITY})
        FROM unnest(${inviteIds}::uuid[]) AS id`.execute(db);
}
