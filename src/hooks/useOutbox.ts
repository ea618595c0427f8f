import { useSyncExternalStore } from 'react';
import type { Outbox } from '@/outbox/outbox';
import type { OutboxEntry } from '@/outbox/types';
import { useUserSession } from './useUserSession';

export function useOutbox(): Outbox {
    return useUserSession().outbox;
}

/** Every unsent write, pending or failed, oldest first. */
export function useOutboxEntries(): readonly OutboxEntry[] {
    const outbox = useOutbox();
    return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}
