import { ApiError, NetworkError } from '@/api/errors';
import { StorageError } from '@/services/StorageError';
import { createOutboxFixture, NOTES_KEY } from '../../test/support/outboxFixture';
import { waitUntil } from '../../test/support/waitUntil';
import type { Outbox } from './outbox';

const NOTE = { id: 'a', text: 'a private sentence' };
const EDITED_NOTE = { id: 'a', text: 'edited' };
const REFUSAL = new ApiError(409, 'conflict');

let fixture: Awaited<ReturnType<typeof createOutboxFixture>>;
let outbox: Outbox;

beforeEach(async () => {
    fixture = await createOutboxFixture();
    outbox = await fixture.start();
});
afterEach(() => fixture.stop());

const getSentNotes = () => fixture.sendNote.mock.calls.map(([note]) => note);
const getPayloads = () => outbox.getEntries().map(({ payload }) => payload);
const waitUntilEmpty = () =>
    waitUntil(
        () => outbox.getEntries().length === 0,
        () => fixture.services.clock.advance(1_000),
    );

async function enqueueRefusedNote(operation = fixture.saveNote): Promise<string> {
    fixture.sendNote.mockRejectedValueOnce(REFUSAL);
    await outbox.enqueue(operation, NOTE);
    await waitUntil(() => outbox.getEntries()[0]?.syncState === 'failed');
    return outbox.getEntries()[0]!.id;
}

describe('durability', () => {
    beforeEach(() => fixture.services.network.setOnline(false));

    it('sends an offline write once after a restart', async () => {
        await outbox.enqueue(fixture.saveNote, NOTE);
        outbox = await fixture.start();
        fixture.services.network.setOnline(true);
        await waitUntilEmpty();
        expect(getSentNotes()).toEqual([NOTE]);
    });

    it('stores no text in the clear', async () => {
        await outbox.enqueue(fixture.saveNote, NOTE);
        expect(JSON.stringify(fixture.services.keyValueStorage.getContents())).not.toContain(
            NOTE.text,
        );
    });

    it('queues nothing when the disk write fails', async () => {
        fixture.services.keyValueStorage.setWritesFailing(true);
        await expect(outbox.enqueue(fixture.saveNote, NOTE)).rejects.toThrow(StorageError);
        expect(outbox.getEntries()).toEqual([]);
    });

    it('keeps an entry of an unknown type for a release that knows it', async () => {
        await outbox.enqueue(fixture.saveNote, NOTE);
        await fixture.start([]);
        outbox = await fixture.start();
        expect(getPayloads()).toEqual([NOTE]);
    });

    it('skips an unreadable row without deleting it', async () => {
        await fixture.services.keyValueStorage.setItem('user.user-1.outbox.x', 'corrupt');
        outbox = await fixture.start();
        expect(outbox.getEntries()).toEqual([]);
        expect(await fixture.services.keyValueStorage.getItem('user.user-1.outbox.x')).toBe(
            'corrupt',
        );
    });
});

describe('delivery', () => {
    it.each([
        new NetworkError(),
        new ApiError(429, 'throttled'),
        new ApiError(503, 'busy'),
        new ApiError(401, 'unauthorized'),
    ])('retries in order after: %s', async (error) => {
        fixture.sendNote.mockRejectedValueOnce(error);
        await outbox.enqueue(fixture.saveNote, NOTE);
        await outbox.enqueue(fixture.saveNote, EDITED_NOTE);
        await waitUntilEmpty();
        expect(getSentNotes()).toEqual([NOTE, NOTE, EDITED_NOTE]);
    });

    it('sends other records while one is stuck', async () => {
        fixture.sendNote.mockReturnValueOnce(new Promise(() => undefined));
        await outbox.enqueue(fixture.saveNote, NOTE);
        await outbox.enqueue(fixture.saveNote, { id: 'b', text: 'other' });
        await waitUntil(() => outbox.getEntries().length === 1);
        expect(getPayloads()).toEqual([NOTE]);
    });

    it('saves the updated cache before it removes the entry', async () => {
        let stateAtSave: unknown;
        fixture.saveCache.mockImplementation(async () => {
            stateAtSave = {
                cached: fixture.queryClient.getQueryData(NOTES_KEY),
                queued: getPayloads(),
            };
        });
        await outbox.enqueue(fixture.saveNote, NOTE);
        await waitUntilEmpty();
        expect(stateAtSave).toEqual({ cached: [NOTE], queued: [NOTE] });
    });

    it('ignores a read that started before the write', async () => {
        let resolveRead = (_notes: unknown[]): void => undefined;
        fixture.queryClient.setQueryData(NOTES_KEY, []);
        const read = fixture.queryClient.prefetchQuery({
            queryKey: NOTES_KEY,
            queryFn: () => new Promise((resolve) => (resolveRead = resolve)),
        });
        await outbox.enqueue(fixture.saveNote, NOTE);
        await waitUntilEmpty();
        resolveRead([]);
        await read;
        expect(fixture.queryClient.getQueryData(NOTES_KEY)).toEqual([NOTE]);
    });
});

describe('a refused entry', () => {
    it('keeps its text and its cause across a restart', async () => {
        await enqueueRefusedNote();
        outbox = await fixture.start();
        expect(outbox.getEntries()).toMatchObject([
            { payload: NOTE, syncState: 'failed', failure: { code: 'conflict' } },
        ]);
    });

    it('is sent again on retry', async () => {
        await outbox.retry(await enqueueRefusedNote());
        await waitUntilEmpty();
        expect(getSentNotes()).toEqual([NOTE, NOTE]);
    });

    it('leaves the disk on discard', async () => {
        await outbox.discard(await enqueueRefusedNote());
        expect(await fixture.services.keyValueStorage.getAllKeys()).toEqual([]);
    });

    it.each(['saveNote', 'deleteNote'] as const)('is superseded by a newer %s', async (name) => {
        await enqueueRefusedNote();
        fixture.services.network.setOnline(false);
        await outbox.enqueue(fixture[name], EDITED_NOTE);
        expect(getPayloads()).toEqual([EDITED_NOTE]);
    });

    it('stays while later entries that supersede nothing are sent', async () => {
        await enqueueRefusedNote(fixture.appendNote);
        await outbox.enqueue(fixture.appendNote, EDITED_NOTE);
        await waitUntil(() => outbox.getEntries().length === 1);
        expect(getPayloads()).toEqual([NOTE]);
    });
});

describe('updatedAt', () => {
    it('is later than the edited version, even when that is ahead of the clock', async () => {
        fixture.services.network.setOnline(false);
        await outbox.enqueue(fixture.saveNote, NOTE, {
            previousUpdatedAt: '2100-01-01T00:00:00.000Z',
        });
        expect(outbox.getEntries()[0]?.updatedAt).toBe('2100-01-01T00:00:00.001Z');
    });

    it('is replaced with the corrected time after clock_skew', async () => {
        fixture.services.clock.setTime('2031-06-01T12:00:00Z');
        fixture.sendNote.mockImplementationOnce(async () => {
            fixture.services.clock.setTime('2030-06-01T12:00:00Z');
            throw new ApiError(409, 'clock_skew');
        });
        await outbox.enqueue(fixture.saveNote, NOTE);
        await waitUntilEmpty();
        expect(fixture.sendNote).toHaveBeenLastCalledWith(
            NOTE,
            expect.stringMatching(/^2030-06-01/),
        );
    });

    it('is replaced only once before the entry fails', async () => {
        fixture.sendNote.mockRejectedValue(new ApiError(409, 'clock_skew'));
        await outbox.enqueue(fixture.saveNote, NOTE);
        await waitUntil(() => outbox.getEntries()[0]?.syncState === 'failed');
        expect(fixture.sendNote).toHaveBeenCalledTimes(2);
    });
});
