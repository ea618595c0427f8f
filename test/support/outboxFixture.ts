import { QueryClient } from '@tanstack/react-query';
import { defineOutboxOperation } from '@/outbox/defineOutboxOperation';
import { startOutbox, type Outbox } from '@/outbox/outbox';
import type { OperationContext } from '@/outbox/types';
import { createUserStorage } from '@/services/userStorage';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

export interface Note {
    id: string;
    text: string;
}

export const NOTES_KEY = ['notes'];

/** A device whose outbox sends notes to `sendNote`. Each `start` call simulates a launch. */
export async function createOutboxFixture() {
    const services = createFakeServices();
    const encryptionKey = await services.cipher.generateKey();
    const sendNote = jest.fn(async (_note: Note, _updatedAt: string): Promise<void> => undefined);
    const saveCache = jest.fn(async (): Promise<void> => undefined);
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const saveNote = defineOutboxOperation<Note, void>({
        type: 'note.save',
        getRecordKey: ({ id }) => id,
        send: (note, { updatedAt }) => sendNote(note, updatedAt),
        getQueryKeys: () => [NOTES_KEY],
        updateCache: (_result, note) => queryClient.setQueryData(NOTES_KEY, [note]),
    });
    const appendNote = defineOutboxOperation({
        ...saveNote,
        type: 'note.append',
        supersedes: 'none',
    });
    const deleteNote = defineOutboxOperation({
        ...saveNote,
        type: 'note.delete',
        supersedes: 'allTypes',
    });
    let stop = async (): Promise<void> => undefined;

    async function start(operations = [saveNote, appendNote, deleteNote]): Promise<Outbox> {
        await stop();
        const storage = createUserStorage(services, 'user-1', encryptionKey);
        const outbox = await startOutbox({
            services,
            storage,
            operations,
            context: { queryClient, userId: 'user-1' } as OperationContext,
            getServerTime: () => services.clock.getTime(),
            saveCache,
        });
        stop = async () => {
            outbox.stop();
            await storage.close();
        };
        return outbox;
    }

    return {
        services,
        queryClient,
        sendNote,
        saveCache,
        saveNote,
        appendNote,
        deleteNote,
        start,
        stop: () => stop(),
    };
}
