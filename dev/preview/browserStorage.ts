import { createFakeStorage, type FakeStorage } from '../fakes/fakeStorage';

/** Stores values in `localStorage` under `namespace`, so that they survive a reload. */
export function createBrowserStorage(namespace: string): FakeStorage {
    const prefix = `${namespace}:`;

    function listKeys(): string[] {
        return Object.keys(localStorage)
            .filter((key) => key.startsWith(prefix))
            .map((key) => key.slice(prefix.length));
    }

    return createFakeStorage({
        get length() {
            return listKeys().length;
        },
        key: (index) => listKeys()[index] ?? null,
        getItem: (key) => localStorage.getItem(prefix + key),
        setItem: (key, value) => localStorage.setItem(prefix + key, value),
        removeItem: (key) => localStorage.removeItem(prefix + key),
    });
}
