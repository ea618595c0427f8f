import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { updateNotificationPrefs } from '@/outbox/operations/notificationPrefs';
import { defineOverlayRule, overlayEntries, type WithSyncState } from '@/outbox/overlay';
import { getNotificationPrefsOptions } from '@/query/notificationQueries';
import { useApi } from '../useApi';
import { useOutboxEntries } from '../useOutbox';

type NotificationPrefs = Schemas['NotificationPrefs'];

const getRecordId = (): string => 'prefs';
const OVERLAY_RULES = [
    defineOverlayRule<NotificationPrefs, Partial<NotificationPrefs>>(
        updateNotificationPrefs,
        getRecordId,
        (current, { payload }) => current && { ...current, ...payload },
    ),
];

interface NotificationPrefsState {
    query: UseQueryResult<NotificationPrefs>;
    /** The server's values with the unsent changes applied. */
    prefs: WithSyncState<NotificationPrefs> | undefined;
}

export function useNotificationPrefs(): NotificationPrefsState {
    const query = useQuery(getNotificationPrefsOptions(useApi()));
    const entries = useOutboxEntries();
    const [prefs] = overlayEntries(
        query.data ? [query.data] : [],
        entries,
        getRecordId,
        OVERLAY_RULES,
    );
    return { query, prefs };
}
