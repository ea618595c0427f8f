import { formatDate, formatEntry, formatField, type ExportSection } from './formatting.ts';

export const sobrietySection: ExportSection = {
    title: 'Sobriety',
    async loadEntries({ db, caller }) {
        const periods = await db
            .selectFrom('sobrietyPeriods')
            .select(['startDate', 'endedAt'])
            .where('memberId', '=', caller.userId)
            .orderBy('startDate')
            .execute();
        return periods.map(({ startDate, endedAt }) =>
            endedAt === null
                ? `Since ${formatDate(startDate)}`
                : `${formatDate(startDate)} to ${formatDate(endedAt)}`,
        );
    },
};

export const journalSection: ExportSection = {
    title: 'Journal',
    async loadEntries({ db, caller, formatInstant }) {
        const entries = await db
            .selectFrom('journalEntries')
            .select(['body', 'createdAt'])
            .where('memberId', '=', caller.userId)
            .where('deletedAt', 'is', null)
            .orderBy('createdAt')
            .execute();
        return entries.map(({ body, createdAt }) => formatEntry(formatInstant(createdAt), body));
    },
};

export const gratitudeSection: ExportSection = {
    title: 'Gratitude',
    async loadEntries({ db, caller, formatInstant }) {
        const items = await db
            .selectFrom('gratitudeItems')
            .select(['text', 'createdAt'])
            .where('memberId', '=', caller.userId)
            .where('deletedAt', 'is', null)
            .orderBy('createdAt')
            .execute();
        return items.map(({ text, createdAt }) => formatEntry(formatInstant(createdAt), text));
    },
};

export const planSection: ExportSection = {
    title: 'Recovery plan',
    async loadEntries({ db, caller }) {
        const plans = await db
            .selectFrom('recoveryPlans')
            .select(['triggers', 'copingSteps', 'supportContacts'])
            .where('memberId', '=', caller.userId)
            .execute();
        return plans.flatMap((plan) => [
            formatEntry('Triggers', plan.triggers),
            formatEntry('Coping steps', plan.copingSteps),
            formatEntry('Support contacts', plan.supportContacts),
        ]);
    },
};

export const goalSection: ExportSection = {
    title: 'Goals',
    async loadEntries({ db, caller, formatInstant }) {
        const goals = await db
            .selectFrom('goals')
            .selectAll()
            .where('memberId', '=', caller.userId)
            .where('deletedAt', 'is', null)
            .orderBy('createdAt')
            .execute();
        return goals.map((goal) =>
            formatEntry(
                `${formatInstant(goal.createdAt)}${goal.isCoachSet ? ', set with coach' : ''}`,
                goal.title,
                goal.detail,
                formatField('Due', goal.dueDate && formatDate(goal.dueDate)),
                formatField('Completed', goal.completedAt && formatInstant(goal.completedAt)),
                formatField('Archived', goal.archivedAt && formatInstant(goal.archivedAt)),
            ),
        );
    },
};

export const placeSection: ExportSection = {
    title: 'Places',
    async loadEntries({ db, caller, formatInstant }) {
        const sessions = await db
            .selectFrom('placeSessions')
            .select(['label', 'note', 'lat', 'lng', 'startedAt', 'endedAt'])
            .where('memberId', '=', caller.userId)
            .orderBy('startedAt')
            .execute();
        return sessions.map(({ label, note, lat, lng, startedAt, endedAt }) =>
            formatEntry(
                formatInstant(startedAt),
                label,
                note,
                formatField('Location', lat === null ? null : `${lat}, ${lng}`),
                formatField('Ended', endedAt && formatInstant(endedAt)),
            ),
        );
    },
};
