// Each function builds the row at `index` of a list response, with the fields that its screen reads.
import type { Schemas } from '@/api/types';
import { DAY_MS, MINUTE_MS } from '@/utils/timeUnits';

export const TODAY = '2027-01-11';

const LATEST_TIME = Date.parse(`${TODAY}T20:00:00.000Z`);
const PARAGRAPH = 'Walked past the old place on the way home and just kept walking. '.repeat(10);

function getRowTime(index: number, intervalMs = MINUTE_MS): string {
    return new Date(LATEST_TIME - index * intervalMs).toISOString();
}

export function createMember(index: number) {
    return {
        id: `member-${index}`,
        displayName: `Member ${index}`,
        lastCheckInAt: getRowTime(0),
        hasCheckedInToday: true,
        sobrietyStartDate: '2026-11-25',
        alertTypes: index % 10 === 0 ? ['high_craving'] : [],
    };
}

export function createAlert(index: number) {
    return {
        id: `alert-${index}`,
        memberId: `member-${index}`,
        memberName: `Member ${index}`,
        type: 'high_craving',
        status: 'open',
        occurrences: [{ localDate: TODAY, mood: 2, craving: 9, sleepHours: 4.5 }],
        occurrenceCount: 1,
        lastOccurredAt: getRowTime(0),
        acknowledgedAt: null,
        resolvedAt: null,
    };
}

export function createJournalEntry(index: number) {
    const createdAt = getRowTime(index + 1, DAY_MS);
    const body = `Entry ${index}. ${PARAGRAPH}`;
    return { id: `entry-${index}`, body, createdAt, updatedAt: createdAt, deletedAt: null };
}

export function createPerson(index: number): Schemas['Person'] {
    return {
        id: `member-${index}`,
        orgId: 'organization',
        role: 'member',
        status: 'active',
        email: `member-${index}@example.com`,
        displayName: `Member ${index}`,
        houseId: 'house',
        houseName: 'Maple House',
        coachId: index % 10 === 0 ? null : 'coach',
        coachName: index % 10 === 0 ? null : 'Maya Okafor',
        coachedMemberCount: 0,
        invite: null,
        createdAt: getRowTime(index),
    };
}

export function createConversation(index: number): Schemas['Conversation'] {
    return {
        id: `conversation-${index}`,
        memberId: `member-${index}`,
        memberName: `Member ${index}`,
        memberStatus: 'active',
        lastMessageAt: getRowTime(index),
        lastMessagePreview: 'Can we move tomorrow to four?',
        lastSenderId: `member-${index}`,
        lastSenderName: `Member ${index}`,
        unreadCount: index % 3,
    };
}

export function createNotification(index: number): Schemas['Notification'] {
    return {
        id: `notification-${index}`,
        kind: 'support_alert',
        memberId: `member-${index}`,
        memberName: `Member ${index}`,
        actorName: `Member ${index}`,
        subjectId: `alert-${index}`,
        createdAt: getRowTime(index),
        readAt: null,
    };
}

export function createAuditEntry(index: number): Schemas['AuditEntry'] {
    return {
        id: `audit-entry-${index}`,
        action: 'member_data_read',
        actorName: 'Maya Okafor',
        targetName: `Member ${index}`,
        relatedName: null,
        details: { resource: 'check_ins' },
        createdAt: getRowTime(index),
    };
}
