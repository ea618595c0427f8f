import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { CheckIns } from '../../src/db/generatedTypes.ts';
import { pickItem, type DemoContext, type DemoMember } from './demoContext.ts';
import { generateHistory, type DemoDay } from './demoHistory.ts';
import { COMMENTS, createLongText, WEEKLY_CHALLENGES, WEEKLY_WINS } from './demoTexts.ts';

const SUNDAY = 0;

export interface MemberHistory {
    member: DemoMember;
    days: (DemoDay & { checkInId: string })[];
}

function createCheckInRows(
    { orgId, getDate, getTime }: DemoContext,
    { member, days }: MemberHistory,
): Insertable<CheckIns>[] {
    return days.flatMap(({ daysAgo, hour, checkInId, ...values }): Insertable<CheckIns>[] => {
        const time = getTime(daysAgo, hour);
        const daily = {
            ...values,
            id: checkInId,
            orgId,
            memberId: member.id,
            kind: 'daily' as const,
            localDate: getDate(daysAgo),
            createdAt: time,
            updatedAt: time,
            receivedAt: time,
        };
        if (daysAgo === 0 || new Date(daily.localDate).getUTCDay() !== SUNDAY) {
            return [daily];
        }
        const weeklyTime = getTime(daysAgo, 10);
        const hasLongTexts = member.login === 'max';
        return [
            daily,
            {
                ...daily,
                id: randomUUID(),
                kind: 'weekly',
                craving: Math.min(values.craving, 6),
                note: null,
                wins: hasLongTexts ? createLongText(1000) : pickItem(WEEKLY_WINS, daysAgo),
                challenges: hasLongTexts
                    ? createLongText(1000)
                    : pickItem(WEEKLY_CHALLENGES, daysAgo),
                createdAt: weeklyTime,
                updatedAt: weeklyTime,
                receivedAt: weeklyTime,
            },
        ];
    });
}

async function seedComments(
    { db, orgId, getTime }: DemoContext,
    histories: MemberHistory[],
): Promise<void> {
    const comments = histories.flatMap(({ member, days }) =>
        days
            .filter(({ daysAgo, note }) => note !== null && daysAgo % 3 === 1)
            .map(({ daysAgo, mood, checkInId }) => ({
                orgId,
                memberId: member.id,
                checkInId,
                authorId: member.coachId,
                text:
                    member.login === 'max' && daysAgo === 1
                        ? createLongText(2000)
                        : pickItem(COMMENTS, Math.max(0, mood - 3)),
                createdAt: getTime(daysAgo - 1, 9),
            })),
    );
    await db.insertInto('checkInComments').values(comments).execute();

    const notifications = comments
        .filter(({ createdAt }) => createdAt >= getTime(7, 0))
        .map(({ memberId, checkInId, authorId, createdAt }) => ({
            orgId,
            userId: memberId,
            memberId,
            kind: 'comment' as const,
            subjectId: checkInId,
            actorId: authorId,
            createdAt,
            readAt: createdAt < getTime(0, 0) ? createdAt : null,
        }));
    await db.insertInto('notifications').values(notifications).execute();
}

export async function seedCheckIns(context: DemoContext): Promise<MemberHistory[]> {
    const histories = context.members.map((member, index) => ({
        member,
        days: generateHistory(member, index).map((day) => ({ ...day, checkInId: randomUUID() })),
    }));
    for (const history of histories) {
        await context.db
            .insertInto('checkIns')
            .values(createCheckInRows(context, history))
            .execute();
    }
    await seedComments(context, histories);
    return histories;
}
