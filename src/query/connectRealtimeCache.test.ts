import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import type { Message, RealtimeClient, ServerFrame } from '@/api/realtimeClient';
import { createEmitter } from '@/utils/emitter';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { COACH_ID, createMessage, MEMBER_ID } from '../../test/support/socketFixture';
import { connectRealtimeCache } from './connectRealtimeCache';
import { getListItems } from './pagedList';
import { createQueryClient } from './queryClient';

const THREAD_KEY = ['messages', MEMBER_ID];

function createFixture() {
    const { clock, network } = createFakeServices();
    const queryClient = createQueryClient(network, COACH_ID);
    const frames = createEmitter<ServerFrame>();
    const checkScope = jest.fn();
    const realtime = { subscribe: frames.subscribe, checkScope } as unknown as RealtimeClient;
    connectRealtimeCache({ realtime, queryClient, clock, userId: COACH_ID });
    return {
        queryClient,
        checkScope,
        receiveFrame: frames.emit,
        isStale: (queryKey: QueryKey) => queryClient.getQueryState(queryKey)?.isInvalidated,
    };
}

const createList = (items: object[]) => ({
    pages: [{ items, nextCursor: null }],
    pageParams: [undefined],
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('message.new', () => {
    it('appends the next message without a refetch', () => {
        const { queryClient, receiveFrame, isStale } = createFixture();
        queryClient.setQueryData(THREAD_KEY, [createMessage(1)]);
        receiveFrame({ type: 'message.new', message: createMessage(2) });
        expect(queryClient.getQueryData<Message[]>(THREAD_KEY)).toHaveLength(2);
        expect(isStale(THREAD_KEY)).toBe(false);
    });

    it('refetches after a gap in the sequence', () => {
        const { queryClient, receiveFrame, isStale } = createFixture();
        queryClient.setQueryData(THREAD_KEY, [createMessage(1)]);
        receiveFrame({ type: 'message.new', message: createMessage(3) });
        expect(isStale(THREAD_KEY)).toBe(true);
    });

    it('caches nothing of a conversation that was never opened', () => {
        const { queryClient, receiveFrame } = createFixture();
        receiveFrame({ type: 'message.new', message: createMessage(1) });
        expect(queryClient.getQueryState(THREAD_KEY)).toBeUndefined();
    });
});

describe('resource.changed', () => {
    it("refreshes that member's queries and the lists, and no other member's", () => {
        const { queryClient, receiveFrame, isStale } = createFixture();
        const keys = [
            ['checkIns', MEMBER_ID, 'list'],
            ['roster', 'list'],
            ['checkIns', 'other-member'],
        ];
        keys.forEach((key) => queryClient.setQueryData(key, []));
        receiveFrame({ type: 'resource.changed', resource: 'checkIns', memberId: MEMBER_ID });
        jest.runOnlyPendingTimers();
        expect(keys.map(isStale)).toEqual([true, true, false]);
    });

    it('refetches once for a burst of frames', async () => {
        const { queryClient, receiveFrame } = createFixture();
        const queryFn = jest.fn(async () => []);
        new QueryObserver(queryClient, {
            queryKey: ['alerts'],
            queryFn,
            initialData: [],
        }).subscribe(jest.fn());
        for (let index = 0; index < 50; index += 1) {
            receiveFrame({ type: 'resource.changed', resource: 'alerts', memberId: MEMBER_ID });
        }
        await jest.advanceTimersByTimeAsync(5_000);
        expect(queryFn).toHaveBeenCalledTimes(1);
    });
});

describe('sync.required', () => {
    it('repeats a first read that was already in progress', async () => {
        const { queryClient, receiveFrame } = createFixture();
        const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValueOnce('after');
        new QueryObserver(queryClient, { queryKey: ['alerts'], queryFn }).subscribe(jest.fn());
        receiveFrame({ type: 'sync.required' });
        await jest.advanceTimersByTimeAsync(0);
        expect(queryClient.getQueryData(['alerts'])).toBe('after');
    });

    it('checks the scope of every cached member', () => {
        const { queryClient, receiveFrame, checkScope } = createFixture();
        queryClient.setQueryData(['plan', MEMBER_ID], {});
        queryClient.setQueryData(
            ['alerts', 'list'],
            createList([{ id: 'alert', memberId: 'listed-member' }]),
        );
        receiveFrame({ type: 'sync.required' });
        expect(checkScope).toHaveBeenCalledWith([MEMBER_ID, 'listed-member']);
    });

    it('checks the scope of the members that notifications name', () => {
        const { queryClient, receiveFrame, checkScope } = createFixture();
        queryClient.setQueryData(
            ['notifications', 'list'],
            createList([
                { id: 'support-alert', memberId: MEMBER_ID },
                { id: 'missed-check-ins', memberId: null },
            ]),
        );
        receiveFrame({ type: 'sync.required' });
        expect(checkScope).toHaveBeenCalledWith([MEMBER_ID]);
    });
});

describe('member.removed', () => {
    it("drops the member's queries", () => {
        const { queryClient, receiveFrame } = createFixture();
        queryClient.setQueryData(THREAD_KEY, [createMessage(1)]);
        receiveFrame({ type: 'member.removed', memberIds: [MEMBER_ID] });
        expect(queryClient.getQueryData(THREAD_KEY)).toBeUndefined();
    });

    it('ignores a response that was already in flight', async () => {
        const { queryClient, receiveFrame } = createFixture();
        const queryFn = async () => [createMessage(1)];
        new QueryObserver(queryClient, { queryKey: THREAD_KEY, queryFn }).subscribe(jest.fn());
        receiveFrame({ type: 'member.removed', memberIds: [MEMBER_ID] });
        await jest.advanceTimersByTimeAsync(0);
        expect(queryClient.getQueryData(THREAD_KEY)).toBeUndefined();
    });

    it.each(['notifications', 'people', 'auditLog'])(
        'drops a closed %s list, which can name the member',
        (resource) => {
            const { queryClient, receiveFrame } = createFixture();
            queryClient.setQueryData([resource, 'list'], createList([{ id: 'row' }]));
            receiveFrame({ type: 'member.removed', memberIds: [MEMBER_ID] });
            expect(queryClient.getQueryData([resource, 'list'])).toBeUndefined();
        },
    );

    it("drops the member's row from a list that is not refetching", () => {
        const { queryClient, receiveFrame } = createFixture();
        const queryKey = ['conversations', 'list'];
        const initialData = createList([{ id: 'conversation', memberId: MEMBER_ID }]);
        new QueryObserver(queryClient, { queryKey, initialData, enabled: false }).subscribe(
            jest.fn(),
        );
        receiveFrame({ type: 'member.removed', memberIds: [MEMBER_ID] });
        expect(getListItems(queryClient.getQueryData(queryKey))).toEqual([]);
    });
});
