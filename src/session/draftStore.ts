import type { UserStorage } from '@/services/userStorage';
import { createCoalescedTask } from '@/utils/coalescedTask';
import { createEmitter } from '@/utils/emitter';

export const DRAFT_KEY_PREFIX = 'draft.';

/** Unsaved form values. They are held in memory, so a form has its draft on the first frame. */
export interface DraftStore {
    getDraft<TValue>(key: string): TValue | undefined;
    /** Starts the write at once: a debounce would lose the last keystrokes to a kill. */
    saveDraft(key: string, value: unknown): void;
    clearDraft(key: string): void;
    subscribe: (listener: () => void) => () => void;
    /** Resolves once every earlier change has been written, or has failed to be. */
    flush(): Promise<void>;
}

export async function loadDraftStore(storage: UserStorage): Promise<DraftStore> {
    const drafts = new Map<string, unknown>();
    const unwrittenKeys = new Set<string>();
    const changes = createEmitter();

    for (const storageKey of await storage.getKeys(DRAFT_KEY_PREFIX)) {
        drafts.set(
            storageKey.slice(DRAFT_KEY_PREFIX.length),
            await storage.getItem(storageKey).catch(() => undefined),
        );
    }

    const flush = createCoalescedTask(async () => {
        for (const key of [...unwrittenKeys]) {
            unwrittenKeys.delete(key);
            const storageKey = DRAFT_KEY_PREFIX + key;
            const write = drafts.has(key)
                ? storage.setItem(storageKey, drafts.get(key))
                : storage.removeItem(storageKey);
            // The draft is still in memory, and the next flush writes it again.
            await write.catch(() => unwrittenKeys.add(key));
        }
    });

    function scheduleWrite(key: string): void {
        unwrittenKeys.add(key);
        void flush();
        changes.emit();
    }

    return {
        flush,
        subscribe: changes.subscribe,
        getDraft: <TValue>(key: string) => drafts.get(key) as TValue | undefined,
        saveDraft(key, value) {
            drafts.set(key, value);
            scheduleWrite(key);
        },
        clearDraft(key) {
            if (drafts.delete(key)) {
                scheduleWrite(key);
            }
        },
    };
}
