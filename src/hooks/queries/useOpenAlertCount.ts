import { useAlerts } from './useAlerts';

/** Shares the list's query, so the badge and the list cannot disagree. */
export function useOpenAlertCount(): number {
    return useAlerts('unresolved').data?.pages[0]?.openCount ?? 0;
}
