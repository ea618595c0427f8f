import type { Job } from '../../jobs/job.ts';
import { DAY_MS, HOUR_MS } from '../../utils/durations.ts';
import { createToken } from '../../utils/tokens.ts';

const RESET_LIFETIME_MS = HOUR_MS;
// The same period as in authenticate_session.
const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// An old link is explained as expired or used for this long, and as unknown afterwards.
const INVITE_TOKEN_RETENTION_MS = 90 * DAY_MS;

export const sendPasswordResetMailJob: Job<{ userId: string }> = {
    name: 'send_password_reset_mail',
    async run({ userId }, { ownerDb, mailer, clock, publicUrl }) {
        const { token, tokenHash } = createToken();
        const expiresAt = new Date(clock.now().getTime() + RESET_LIFETIME_MS);
        const user = await ownerDb.transaction().execute(async (db) => {
            // With the lock, a concurrent email change revokes this token or redirects this mail.
            const activeUser = await db
                .selectFrom('users')
                .select('email')
                .where('id', '=', userId)
                .where('status', '=', 'active')
                .forShare()
                .executeTakeFirst();
            if (activeUser !== undefined) {
                await db
                    .insertInto('passwordResetTokens')
                    .values({ tokenHash, userId, expiresAt })
                    .execute();
            }
            return activeUser;
        });
        if (user === undefined) {
            return;
        }
        await mailer.send({
            to: user.email,
            subject: 'Reset your Handrail password',
            text: [
                'Open this link on your phone to choose a new password:',
                `${publicUrl}/reset-password#${token}`,
                'The link works once, within an hour. If you did not ask for it, you can ignore this email, and your password stays the same.',
            ].join('\n\n'),
        });
    },
};

export const deleteExpiredAuthRecordsJob: Job = {
    name: 'delete_expired_auth_records',
    schedule: '17 * * * *',
    async run(_payload, { ownerDb, clock }) {
        const now = clock.now();
        const getInstantBefore = (durationMs: number): string =>
            new Date(now.getTime() - durationMs).toISOString();

        await ownerDb
            .deleteFrom('passwordResetTokens')
            .where('expiresAt', '<=', now.toISOString())
            .execute();
        // The sessions of an erased user stay, to answer account_erased. So do those of a user who
        // awaits erasure, which takes as long as a session's expiry.
        await ownerDb
            .deleteFrom('sessions')
            .where('userId', 'is not', null)
            .where('lastUsedAt', '<=', getInstantBefore(SESSION_IDLE_TIMEOUT_MS))
            .where(({ not, exists, selectFrom }) =>
                not(
                    exists(
                        selectFrom('deletionRequests')
                            .select('deletionRequests.id')
                            .whereRef('deletionRequests.userId', '=', 'sessions.userId'),
                    ),
                ),
            )
            .execute();
        await ownerDb
            .deleteFrom('inviteTokens')
            .using('invites')
            .whereRef('invites.id', '=', 'inviteTokens.inviteId')
            .where('invites.expiresAt', '<=', getInstantBefore(INVITE_TOKEN_RETENTION_MS))
            .execute();
        // rate-limiter-flexible writes expire from the system time, not from clock.
        await ownerDb.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
    },
};
