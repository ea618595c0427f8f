import type { OutboxEntry } from './types';

/** Gives each edit of a record a later `updatedAt` than the one before, even if the clock moves back. */
export interface Timestamper {
    createTimestamp(recordKey: string, previousUpdatedAt?: string): string;
    /** Replaces the timestamp of a refused `entry`, ignoring the earlier ones that ran ahead. */
    correctTimestamp(entry: OutboxEntry): string;
    recordDelivery(entry: OutboxEntry): void;
}

export function createTimestamper(
    getServerTime: () => number,
    queuedEntries: readonly OutboxEntry[],
): Timestamper {
    const issuedTimes = new Map(
        queuedEntries.map((entry) => [entry.recordKey, Date.parse(entry.updatedAt)]),
    );
    const deliveredTimes = new Map<string, number>();

    return {
        createTimestamp(recordKey, previousUpdatedAt) {
            const previousTime = Math.max(
                issuedTimes.get(recordKey) ?? 0,
                Date.parse(previousUpdatedAt ?? '') || 0,
            );
            const time = Math.max(getServerTime(), previousTime + 1);
            issuedTimes.set(recordKey, time);
            return new Date(time).toISOString();
        },
        correctTimestamp({ recordKey, updatedAt }) {
            const time = Math.max(getServerTime(), (deliveredTimes.get(recordKey) ?? 0) + 1);
            // A later entry that is still queued keeps its claim to the record's latest time.
            if (issuedTimes.get(recordKey) === Date.parse(updatedAt)) {
                issuedTimes.set(recordKey, time);
            }
            return new Date(time).toISOString();
        },
        recordDelivery({ recordKey, updatedAt }) {
            deliveredTimes.set(recordKey, Date.parse(updatedAt));
        },
    };
}
