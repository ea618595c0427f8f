import type { Message } from '@/api/realtimeClient';
import type { User } from '@/api/types';
import { COACH_ID, createMessage, MEMBER_ID } from '../../test/support/socketFixture';
import { createThreadItems } from './threadItems';
import type { OutboxEntry } from './types';

function createEntry(clientId: string, memberId = MEMBER_ID) {
    const payload = { memberId, clientId, body: 'Unsent' };
    return {
        type: 'message.send',
        syncState: 'pending',
        updatedAt: '2027-01-09T12:00:00',
        payload,
    } as OutboxEntry;
}

function createCoachItems(messages: Message[], entries: OutboxEntry[] = []) {
    return createThreadItems(messages, entries, MEMBER_ID, { id: COACH_ID } as User);
}

it('marks only the newest read and the newest sent message', () => {
    const readBy = [MEMBER_ID];
    const items = createCoachItems([
        createMessage(1, { readBy }),
        createMessage(2, { readBy }),
        createMessage(3),
        createMessage(4),
    ]);
    expect(items.map(({ status }) => status)).toEqual([undefined, 'read', undefined, 'sent']);
});

it("does not count a colleague's read as the member's", () => {
    expect(createCoachItems([createMessage(1, { readBy: ['colleague'] })])[0]?.status).toBe('sent');
});

it('shows an acknowledged message once while its entry remains', () => {
    expect(createCoachItems([createMessage(1)], [createEntry('client-1')])).toHaveLength(1);
});

it("omits another conversation's unsent messages", () => {
    expect(createCoachItems([], [createEntry('client-1', 'other-member')])).toEqual([]);
});

it('separates each day once, and never goes back a day', () => {
    const times = ['2027-01-10T23:59:00', '2027-01-11T00:00:00', '2027-01-11T08:00:00'];
    const messages = times.map((createdAt, index) => createMessage(index + 1, { createdAt }));
    const items = createCoachItems(messages, [createEntry('unsent')]);
    expect(items.map(({ separatorDate }) => separatorDate)).toEqual([
        '2027-01-10',
        '2027-01-11',
        undefined,
        undefined,
    ]);
});
