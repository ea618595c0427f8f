import type { KeyValueStorage } from '@/services/types/storage';

/** The subset of the Web Storage API that the fake needs, so that `localStorage` fits. */
export interface StorageBackend {
    readonly length: number;
    key(index: number): string | null;
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
}

export interface FakeStorage extends KeyValueStorage {
    setWritesFailing(isFailing: boolean): void;
    getContents(): Record<string, string>;
}

function createMemoryBackend(): StorageBackend {
    const values = new Map<string, string>();
    return {
        get length() {
            return values.size;
        },
        key: (index) => [...values.keys()][index] ?? null,
        getItem: (key) => values.get(key) ?? null,
        setItem: (key, value) => void values.set(key, value),
        removeItem: (key) => void values.delete(key),
    };
}

export function createFakeStorage(backend = createMemoryBackend()): FakeStorage {
    let areWritesFailing = false;

    function assertWritable(): void {
        if (areWritesFailing) {
            throw new Error('The fake storage is set to fail writes.');
        }
    }

    function getKeys(): string[] {
        return Array.from({ length: backend.length }, (_, index) => backend.key(index) ?? '');
    }

    return {
        getItem: async (key) => backend.getItem(key),
        getAllKeys: async () => getKeys(),
        async setItem(key, value) {
            assertWritable();
            backend.setItem(key, value);
        },
        async removeItem(key) {
            assertWritable();
            backend.removeItem(key);
        },
        setWritesFailing(isFailing) {
            areWritesFailing = isFailing;
        },
        getContents: () =>
            Object.fromEntries(getKeys().map((key) => [key, backend.getItem(key) ?? ''])),
    };
}
