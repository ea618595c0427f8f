import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { AccessResource } from '../../../db/generatedTypes.ts';
import {
    formatAuthor,
    formatDate,
    formatEntry,
    formatField,
    type ExportSection,
} from './formatting.ts';

const RESOURCE_LABELS: Record<AccessResource, string> = {
    check_ins: 'check-ins',
    goals: 'goals',
    plan: 'recovery plan',
    place: 'place',
    messages: 'messages',
};

export const checkInSection: ExportSection = {
    title: 'Check-ins',
    async loadEntries({ db, caller, formatInstant }) {
        const checkIns = await db
            .selectFrom('checkIns')
            .selectAll()
            .select(({ selectFrom }) =>
                jsonArrayFrom(
                    selectFrom('checkInComments as comment')
                        .leftJoin('users', 'users.id', 'comment.authorId')
                        // The keys of nested JSON are not converted to camel case.
                        .select(['displayName as author', 'text', 'comment.createdAt as time'])
                        .where('comment.memberId', '=', caller.userId)
                        .whereRef('checkInId', '=', 'checkIns.id')
                        .orderBy('comment.createdAt'),
                ).as('comments'),
            )
            .where('memberId', '=', caller.userId)
            .orderBy('localDate')
            .orderBy('kind')
            .execute();
        return checkIns.map((checkIn) =>
            formatEntry(
                `${formatDate(checkIn.localDate)}, ${checkIn.kind}`,
                `Mood ${checkIn.mood} of 5, cravings ${checkIn.craving} of 10, sleep ${checkIn.sleepHours} h`,
                formatField('Note', checkIn.note),
                formatField('Wins', checkIn.wins),
                formatField('Challenges', checkIn.challenges),
                ...checkIn.comments.map(({ author, text, time }) =>
                    formatField(
                        `Comment from ${formatAuthor(author)}, ${formatInstant(time)}`,
                        text,
                    ),
                ),
            ),
        );
    },
};

export const messageSection: ExportSection = {
    title: 'Messages',
    async loadEntries({ db, caller, formatInstant }) {
        const messages = await db
            .selectFrom('messages')
            .leftJoin('users', 'users.id', 'messages.senderId')
            .select(['displayName', 'body', 'messages.createdAt'])
            .where('memberId', '=', caller.userId)
            .orderBy('sequence')
            .execute();
        return messages.map(({ displayName, body, createdAt }) =>
            formatEntry(`${formatInstant(createdAt)}, ${formatAuthor(displayName)}`, body),
        );
    },
};

export const accessSection: ExportSection = {
    title: 'Who viewed your data',
    async loadEntries({ db, caller, formatInstant }) {
        const records = await db
            .selectFrom('accessRecords')
            .leftJoin('users', 'users.id', 'accessRecords.readerId')
            .select(['displayName', 'resource', 'accessRecords.createdAt'])
            .where('memberId', '=', caller.userId)
            .orderBy('accessRecords.createdAt')
            .execute();
        return records.map(({ displayName, resource, createdAt }) =>
            formatEntry(
                formatInstant(createdAt),
                `${formatAuthor(displayName)} viewed your ${RESOURCE_LABELS[resource]}`,
            ),
        );
    },
};
