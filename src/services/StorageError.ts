/** A write to the device's storage failed, so the value is not durable. */
export class StorageError extends Error {
    constructor(key: string, cause: unknown) {
        super(`Writing storage key ${key} failed.`, { cause });
        this.name = 'StorageError';
    }
}
