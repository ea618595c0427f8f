import { subMinutes } from 'date-fns';
import type { DemoContext } from './demoContext.ts';

async function seedPlaceSessions({
    db,
    now,
    orgId,
    getTime,
    getUserId,
}: DemoContext): Promise<void> {
    await db
        .insertInto('placeSessions')
        .values([
            {
                orgId,
                memberId: getUserId('chris'),
                label: 'Evening meeting',
                note: 'Community center, back by 8.',
                lat: 40.7359,
                lng: -73.9911,
                accuracyM: 20,
                startedAt: subMinutes(now, 24),
                lastFixAt: subMinutes(now, 4),
            },
            {
                orgId,
                memberId: getUserId('jordan'),
                label: 'Meeting',
                startedAt: getTime(2, 10),
                lastFixAt: getTime(2, 11),
                endedAt: getTime(2, 11.05),
                endReason: 'member',
            },
            {
                orgId,
                memberId: getUserId('sam'),
                label: 'Work',
                startedAt: getTime(1, 13),
                lastFixAt: getTime(1, 13.2),
                endedAt: getTime(1, 13.7),
                endReason: 'stale',
            },
        ])
        .execute();
}

async function seedAccessRecords({
    db,
    orgId,
    members,
    getTime,
    getUserId,
}: DemoContext): Promise<void> {
    const records = members.flatMap(({ id, coachId }) => {
        const scope = { orgId, memberId: id };
        return [
            {
                ...scope,
                readerId: coachId,
                resource: 'check_ins' as const,
                createdAt: getTime(0, 9),
            },
            {
                ...scope,
                readerId: coachId,
                resource: 'messages' as const,
                createdAt: getTime(1, 14.5),
            },
            {
                ...scope,
                readerId: coachId,
                resource: 'goals' as const,
                createdAt: getTime(3, 15.1),
            },
            {
                ...scope,
                readerId: getUserId('renee'),
                resource: 'plan' as const,
                createdAt: getTime(5, 11.4),
            },
        ];
    });
    await db.insertInto('accessRecords').values(records).execute();
}

async function seedAdministration({ db, orgId, getTime, getUserId }: DemoContext): Promise<void> {
    const change = { orgId, actorId: getUserId('renee') };
    await db
        .insertInto('auditEvents')
        .values([
            {
                ...change,
                action: 'invite_created',
                details: JSON.stringify({ role: 'member' }),
                targetUserId: getUserId('casey'),
                createdAt: getTime(2, 10),
            },
            {
                ...change,
                action: 'invite_created',
                details: JSON.stringify({ role: 'member' }),
                targetUserId: getUserId('noah'),
                createdAt: getTime(3, 14.2),
            },
            {
                ...change,
                action: 'deletion_opened',
                targetUserId: getUserId('riley'),
                createdAt: getTime(6, 9.5),
            },
            {
                ...change,
                action: 'coach_changed',
                relatedUserId: getUserId('luis'),
                targetUserId: getUserId('omar'),
                createdAt: getTime(9, 11),
            },
            {
                ...change,
                action: 'user_deactivated',
                targetUserId: getUserId('riley'),
                createdAt: getTime(95, 16.4),
            },
        ])
        .execute();
    await db
        .insertInto('pastActivePeriods')
        .values({
            orgId,
            userId: getUserId('riley'),
            startedAt: getTime(150, 6),
            endedAt: getTime(95, 16.4),
        })
        .execute();
    await db
        .insertInto('deletionRequests')
        .values({
            orgId,
            userId: getUserId('riley'),
            isOpenedByAdmin: true,
            createdAt: getTime(6, 9.5),
            dueAt: getTime(-24, 9.5),
        })
        .execute();
}

async function seedNotifications({ db, orgId, getTime, getUserId }: DemoContext): Promise<void> {
    const [jordanId, coachId] = [getUserId('jordan'), getUserId('maya')];
    await db
        .insertInto('notifications')
        .values([
            {
                orgId,
                userId: jordanId,
                memberId: jordanId,
                kind: 'message',
                actorId: getUserId('dev'),
                createdAt: getTime(0, 16.1),
            },
            {
                orgId,
                userId: jordanId,
                memberId: jordanId,
                kind: 'missed_checkin',
                createdAt: getTime(2, 0),
                readAt: getTime(2, 8),
            },
            {
                orgId,
                userId: coachId,
                memberId: getUserId('marcus'),
                kind: 'message',
                createdAt: getTime(0, 18.1),
            },
            {
                orgId,
                userId: coachId,
                kind: 'missed_checkin',
                createdAt: getTime(0, 0),
                readAt: getTime(0, 8),
            },
        ])
        .execute();
    await db
        .insertInto('notificationPrefs')
        .values({ userId: getUserId('sam'), missedCheckins: false, reminderTime: '08:00' })
        .execute();
}

/** Inserts places, access records, the audit log, a deletion request and other notifications. */
export async function seedActivity(context: DemoContext): Promise<void> {
    await seedPlaceSessions(context);
    await seedAccessRecords(context);
    await seedAdministration(context);
    await seedNotifications(context);
}
