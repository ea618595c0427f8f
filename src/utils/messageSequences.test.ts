import type { Message } from '@/api/realtimeClient';
import { createMessage } from '../../test/support/socketFixture';
import { hasSequenceGap, mergeMessages, prependHistory } from './messageSequences';

const createMessages = (...sequences: number[]) =>
    sequences.map((sequence) => createMessage(sequence));
const listSequences = (messages: Message[]) => messages.map(({ sequence }) => sequence);

describe('mergeMessages', () => {
    it('orders by sequence without duplicates', () => {
        expect(listSequences(mergeMessages(createMessages(1, 3), createMessages(2, 3)))).toEqual([
            1, 2, 3,
        ]);
    });

    it('keeps a reader that an older response lacks', () => {
        const [message] = mergeMessages(
            [createMessage(1, { readBy: ['reader'] })],
            createMessages(1),
        );
        expect(message?.readBy).toEqual(['reader']);
    });
});

describe('hasSequenceGap', () => {
    it.each([
        [[], false],
        [[4, 5, 6], false],
        [[4, 6], true],
    ])('of %j is %s', (sequences, expected) => {
        expect(hasSequenceGap(createMessages(...sequences))).toBe(expected);
    });
});

describe('prependHistory', () => {
    it.each([
        ['joins an overlapping history', [1, 2, 3], [3, 4], [1, 2, 3, 4]],
        ['drops a history that ends before a gap', [1, 2], [4, 5], [4, 5]],
        ['drops the part of a history before its own gap', [1, 3], [4], [3, 4]],
        ['drops the history of a conversation that left the cache', [1, 2], [], []],
    ])('%s', (_name, history, recent, expected) => {
        expect(
            listSequences(prependHistory(createMessages(...history), createMessages(...recent))),
        ).toEqual(expected);
    });
});
