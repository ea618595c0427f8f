import { sql } from 'kysely';
import { isConstraintViolation } from '../../db/errors.ts';
import type { Job } from '../../jobs/job.ts';
import { createToken } from '../../utils/tokens.ts';
import { CANCEL_PAGE_PATH } from './cancelPage.ts';
import { eraseAccount } from './eraseAccount.ts';

export const eraseAccountJob: Job<{ requestId: string }> = {
    name: 'erase_account',
    async run({ requestId }, { ownerDb, clock, logger }) {
        try {
            await ownerDb.transaction().execute((db) => eraseAccount(db, requestId, clock.now()));
        } catch (error) {
            if (!isConstraintViolation(error, 'users_last_admin')) {
                throw error;
            }
            // The request stays due, so enqueue_due_erasures tries it again.
            logger.warn({ requestId }, 'Erasure postponed: the user is the last administrator');
        }
    },
};

export const enqueueDueErasuresJob: Job = {
    name: 'enqueue_due_erasures',
    schedule: '41 * * * *',
    async run(_payload, { ownerDb, clock }) {
        await sql`
            SELECT enqueue_job(${eraseAccountJob.name}, json_build_object('requestId', id))
            FROM deletion_requests
            WHERE status = 'requested' AND due_at <= ${clock.now()}`.execute(ownerDb);
    },
};

/** Also enqueued by the SQL function update_deletion_on_status_change. */
export const sendDeletionMailJob: Job<{ requestId: string }> = {
    name: 'send_deletion_mail',
    async run({ requestId }, { ownerDb, mailer, publicUrl }) {
        const request = await ownerDb
            .selectFrom('deletionRequests')
            .innerJoin('users', 'users.id', 'deletionRequests.userId')
            .innerJoin('organizations', 'organizations.id', 'users.orgId')
            .select(['email', 'dueAt', 'timezone', 'isOpenedByAdmin'])
            .where('deletionRequests.id', '=', requestId)
            .executeTakeFirst();
        if (request === undefined) {
            return;
        }
        const { token, tokenHash } = createToken();
        await ownerDb.insertInto('deletionCancelTokens').values({ tokenHash, requestId }).execute();
        const dueDate = new Date(request.dueAt).toLocaleDateString('en-US', {
            dateStyle: 'long',
            timeZone: request.timezone,
        });
        // Others may read this inbox, so the text names no person, program or recovery term.
        await mailer.send({
            to: request.email,
            subject: 'Your Handrail account will be deleted',
            text: [
                request.isOpenedByAdmin
                    ? `An administrator has asked to delete your Handrail account and its data. This will happen on ${dueDate}, and it cannot be undone.`
                    : `You asked to delete your Handrail account and its data. This will happen by ${dueDate}, and it cannot be undone.`,
                'To keep your data, open this link before then:',
                `${publicUrl}${CANCEL_PAGE_PATH}#${token}`,
                'If you are happy for it to be deleted, you do not need to do anything.',
            ].join('\n\n'),
        });
    },
};
