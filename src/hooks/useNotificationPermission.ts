import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/query/queryKeys';
import { useServices } from '@/services/ServicesContext';
import type { NotificationPermission } from '@/services/types/notifications';

const PERMISSION_KEY = queryKeys.forResource('notificationPrefs', 'permission');

interface NotificationPermissionState {
    permission: NotificationPermission | undefined;
    requestPermission: () => void;
}

/** Read again on every resume, because the user can change it in the phone's settings. */
export function useNotificationPermission(): NotificationPermissionState {
    const { notifications } = useServices();
    const queryClient = useQueryClient();
    const { data: permission } = useQuery({
        queryKey: PERMISSION_KEY,
        queryFn: () => notifications.getPermission(),
        refetchOnWindowFocus: 'always',
        meta: { isPersisted: false },
    });
    const { mutate: requestPermission } = useMutation({
        mutationFn: () => notifications.requestPermission(),
        onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
    });
    return { permission, requestPermission };
}
