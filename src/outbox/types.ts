import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { RealtimeClient } from '@/api/realtimeClient';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface OutboxFailure {
    status: number;
    code: string;
}

export interface OutboxEntry<TPayload = unknown> {
    formatVersion: number;
    id: string;
    /** The position in the queue. Timestamps cannot order entries, because clocks move. */
    sequence: number;
    type: string;
    recordKey: string;
    payload: TPayload;
    updatedAt: string;
    syncState: Exclude<SyncState, 'synced'>;
    failure: OutboxFailure | null;
}

export interface OperationContext {
    api: ApiClient;
    realtime: RealtimeClient;
    queryClient: QueryClient;
    userId: string;
}

export interface OutboxOperation<TPayload = unknown, TResult = unknown> {
    /** Stored in each entry, so a released `type` and its payload's shape never change. */
    type: string;
    /**
     * Which failed entries of the same record a new entry replaces: those of its own type (the
     * default), all of them (a deletion), or none (a message).
     */
    supersedes?: 'sameType' | 'allTypes' | 'none';
    /** Entries with the same key are sent in order, one at a time. */
    getRecordKey(payload: TPayload): string;
    /** Must be idempotent. A non-transient `ApiError` fails the entry; other errors retry it. */
    send(payload: TPayload, context: OperationContext & { updatedAt: string }): Promise<TResult>;
    /** Writes `result` into the query cache, which is saved before the entry is removed. */
    updateCache(result: TResult, payload: TPayload, context: OperationContext): void;
    /** The queries that `updateCache` changes. They are cancelled before it and refetched after. */
    getQueryKeys(payload: TPayload, userId: string): QueryKey[];
    /** Corrects other times in `payload` when `clock_skew` replaces the entry's `updatedAt`. */
    restampPayload?(payload: TPayload, updatedAt: string): TPayload;
}
