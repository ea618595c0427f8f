import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { ApiError, hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { applyAlertChange } from '@/query/alertQueries';
import { dropMemberData } from '@/query/dropMemberData';

type Alert = Schemas['Alert'];
type AlertChange = Pick<Schemas['AlertUpdate'], 'status' | 'note'>;

/** The alert's current state, when `error` says that it was resolved or has occurred again. */
export function getConflictingAlert(error: unknown): Alert | undefined {
    const isConflict =
        hasErrorCode(error, 'alert_resolved') || hasErrorCode(error, 'alert_changed');
    return isConflict ? (error.problem as { alert: Alert }).alert : undefined;
}

/** Not queued in the outbox: a decision about an alert is valid only for its current state. */
export function useUpdateAlert(alert: Alert): UseMutationResult<Alert, Error, AlertChange> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (change) =>
            unwrapResponse(
                api.PATCH('/alerts/{alertId}', {
                    params: { path: { alertId: alert.id } },
                    body: { ...change, occurrenceCount: alert.occurrenceCount },
                }),
            ),
        onSettled: (savedAlert, error) => {
            const currentAlert = savedAlert ?? getConflictingAlert(error);
            if (currentAlert) {
                applyAlertChange(queryClient, currentAlert);
            } else if (error instanceof ApiError && error.status === 404) {
                dropMemberData(queryClient, alert.memberId);
            }
        },
    });
}
