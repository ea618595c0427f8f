import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { updateNotificationPrefs } from '@/outbox/operations/notificationPrefs';
import { useOutbox } from '../useOutbox';

export function useUpdateNotificationPrefs(): UseMutationResult<
    void,
    Error,
    Partial<Schemas['NotificationPrefs']>
> {
    const outbox = useOutbox();
    return useMutation({
        mutationFn: (changes) => outbox.enqueue(updateNotificationPrefs, changes),
    });
}
