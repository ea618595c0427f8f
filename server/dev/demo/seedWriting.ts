import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Goals, SobrietyPeriods } from '../../src/db/generatedTypes.ts';
import { pickItem, type DemoContext, type DemoMember } from './demoContext.ts';
import { createLongText, GOALS, GRATITUDE_ITEMS, JOURNAL_ENTRIES, PLAN } from './demoTexts.ts';

const EARLIER_PERIOD_DAY_COUNT = 128;
const ACTIVE_GOAL_COUNT = 3;

/** `max` fills every field to its limit, which is `limit` characters. */
function chooseText(member: DemoMember, text: string, limit: number): string {
    return member.login === 'max' ? createLongText(limit) : text;
}

function createPeriodRows(
    { orgId, getDate, getTime }: DemoContext,
    member: DemoMember,
    memberIndex: number,
): Insertable<SobrietyPeriods>[] {
    const current = {
        orgId,
        memberId: member.id,
        startDate: getDate(member.soberDayCount),
        updatedAt: getTime(Math.min(member.soberDayCount, member.joinedDaysAgo), 9),
    };
    const earlier = {
        ...current,
        startDate: getDate(member.soberDayCount + EARLIER_PERIOD_DAY_COUNT),
        endedAt: current.startDate,
    };
    return memberIndex % 4 === 0 ? [earlier, current] : [current];
}

function createGoalRows(
    { orgId, getDate, getTime }: DemoContext,
    member: DemoMember,
    memberIndex: number,
): Insertable<Goals>[] {
    return [0, 1, 2, 3, 4].map((index) => {
        const { title, detail } = pickItem(GOALS, memberIndex + index);
        const isCoachSet = index % 3 === 0;
        const createdAt = getTime(Math.min(member.joinedDaysAgo, 4 + index * 5), 15);
        const completedAt = index < ACTIVE_GOAL_COUNT ? null : getTime(index * 2 - 4, 17);
        return {
            id: randomUUID(),
            orgId,
            memberId: member.id,
            createdById: isCoachSet ? member.coachId : member.id,
            isCoachSet,
            title: chooseText(member, title, 120),
            detail: detail && chooseText(member, detail, 2000),
            dueDate: index < 2 ? getDate(-5 - index * 9) : null,
            completedAt,
            completionUpdatedAt: completedAt,
            isCompletionNotified: completedAt !== null,
            createdAt,
            updatedAt: createdAt,
        };
    });
}

function createEntryColumns(
    { getTime }: DemoContext,
    member: DemoMember,
    index: number,
): { id: string; memberId: string; createdAt: Date; updatedAt: Date } {
    const createdAt = getTime(Math.min(member.joinedDaysAgo, 1 + index + index ** 2), 21 - index);
    return { id: randomUUID(), memberId: member.id, createdAt, updatedAt: createdAt };
}

/** Inserts the records that members keep: sobriety periods, goals, journal, gratitude and plan. */
export async function seedWriting(context: DemoContext): Promise<void> {
    const { db, members, getTime } = context;
    const periods = members.flatMap((member, index) => createPeriodRows(context, member, index));
    const goals = members.flatMap((member, index) => createGoalRows(context, member, index));
    const entries = members.flatMap((member) =>
        JOURNAL_ENTRIES.map((body, index) => ({
            ...createEntryColumns(context, member, index),
            body: index === 0 ? chooseText(member, body, 20_000) : body,
        })),
    );
    const gratitudeItems = members.flatMap((member) =>
        GRATITUDE_ITEMS.map((text, index) => ({
            ...createEntryColumns(context, member, index),
            text: chooseText(member, text, 280),
        })),
    );
    const plans = members.map((member) => ({
        memberId: member.id,
        triggers: chooseText(member, PLAN.triggers, 5000),
        copingSteps: chooseText(member, PLAN.copingSteps, 5000),
        supportContacts: chooseText(member, PLAN.supportContacts, 5000),
        updatedAt: getTime(6, 16),
    }));

    await db.insertInto('sobrietyPeriods').values(periods).execute();
    await db.insertInto('goals').values(goals).execute();
    await db.insertInto('journalEntries').values(entries).execute();
    await db.insertInto('gratitudeItems').values(gratitudeItems).execute();
    await db.insertInto('recoveryPlans').values(plans).execute();
}
