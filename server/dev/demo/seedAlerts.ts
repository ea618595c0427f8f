import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AlertOccurrences, Alerts, AlertType } from '../../src/db/generatedTypes.ts';
import { pickItem, type DemoContext, type DemoMember } from './demoContext.ts';
import { RESOLUTION_NOTES } from './demoTexts.ts';
import type { MemberHistory } from './seedCheckIns.ts';

/** Occurrences up to this many days ago share one unresolved alert of their type. */
const UNRESOLVED_DAY_COUNT = 2;

interface Occurrence {
    type: AlertType;
    daysAgo: number;
    values: Omit<Insertable<AlertOccurrences>, 'alertId' | 'createdAt'> & { createdAt: Date };
}

/** Applies the alert rules to a history, newest first, so that the data agrees with the jobs. */
function findOccurrences(
    { getDate, getTime }: DemoContext,
    { member, days }: MemberHistory,
): Occurrence[] {
    const daysByAge = new Map(days.map((day) => [day.daysAgo, day]));
    const occurrences: Occurrence[] = [];
    for (let daysAgo = 0; daysAgo < member.joinedDaysAgo; daysAgo++) {
        const day = daysByAge.get(daysAgo);
        const subject = { memberId: member.id, localDate: getDate(daysAgo) };
        if (!day) {
            if (daysAgo > 0) {
                occurrences.push({
                    type: 'missed_checkin',
                    daysAgo,
                    values: { ...subject, createdAt: getTime(daysAgo - 1, 0) },
                });
            }
            continue;
        }
        const getValues = (source: typeof day): Occurrence['values'] => ({
            memberId: member.id,
            localDate: getDate(source.daysAgo),
            checkInId: source.checkInId,
            mood: source.mood,
            craving: source.craving,
            sleepHours: source.sleepHours,
            createdAt: getTime(daysAgo, day.hour),
        });
        if (day.craving >= 8) {
            occurrences.push({ type: 'high_craving', daysAgo, values: getValues(day) });
        }
        const streakDays = [0, 1, 2].flatMap((offset) => daysByAge.get(daysAgo + offset) ?? []);
        if (streakDays.filter(({ mood }) => mood <= 2).length === 3) {
            for (const streakDay of streakDays) {
                occurrences.push({
                    type: 'low_mood_streak',
                    daysAgo,
                    values: getValues(streakDay),
                });
            }
        }
    }
    return occurrences;
}

function getStatusColumns(
    { getTime, getUserId }: DemoContext,
    member: DemoMember,
    daysAgo: number,
): Partial<Insertable<Alerts>> {
    if (daysAgo > UNRESOLVED_DAY_COUNT) {
        return {
            status: 'resolved',
            note: pickItem(RESOLUTION_NOTES, daysAgo),
            resolvedById: member.coachId,
            resolvedAt: getTime(daysAgo - 1, 10),
            firstRespondedAt: getTime(daysAgo - 1, 10),
        };
    }
    if (member.login === 'tasha') {
        return {
            status: 'acknowledged',
            acknowledgedById: getUserId('dev'),
            acknowledgedAt: getTime(0, 7.5),
            firstRespondedAt: getTime(0, 7.5),
        };
    }
    return { status: 'open' };
}

export async function seedAlerts(context: DemoContext, histories: MemberHistory[]): Promise<void> {
    const { db, orgId } = context;
    const alerts = new Map<string, Insertable<Alerts> & { id: string }>();
    // Overlapping streaks of one alert share dates.
    const occurrenceRows = new Map<string, Insertable<AlertOccurrences>>();
    const notifications = [];

    for (const history of histories) {
        const { member } = history;
        for (const { type, daysAgo, values } of findOccurrences(context, history)) {
            const key = `${member.id}:${type}:${Math.max(daysAgo, UNRESOLVED_DAY_COUNT)}`;
            const alert = alerts.get(key) ?? {
                id: randomUUID(),
                orgId,
                memberId: member.id,
                type,
                lastOccurredAt: values.createdAt,
                ...getStatusColumns(context, member, daysAgo),
            };
            const alertId = alert.id as string;
            alerts.set(key, { ...alert, id: alertId, createdAt: values.createdAt });
            occurrenceRows.set(`${alertId}:${values.localDate}`, { ...values, alertId });
            const isTrigger = values.localDate === context.getDate(daysAgo);
            if (isTrigger && daysAgo <= UNRESOLVED_DAY_COUNT && type !== 'missed_checkin') {
                notifications.push({
                    orgId,
                    userId: member.coachId,
                    kind: 'support_alert' as const,
                    memberId: member.id,
                    subjectId: alertId,
                    createdAt: values.createdAt,
                });
            }
        }
    }

    await db
        .insertInto('alerts')
        .values([...alerts.values()])
        .execute();
    await db
        .insertInto('alertOccurrences')
        .values([...occurrenceRows.values()])
        .execute();
    await db.insertInto('notifications').values(notifications).execute();
}
