import { useEffect, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { StackFrame } from '@/components/layout/StackFrame';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { NotificationListRow } from '@/components/notifications/NotificationListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { PagedList } from '@/components/ui/PagedList';
import { useMarkAllNotificationsRead } from '@/hooks/mutations/useMarkAllNotificationsRead';
import { useMarkNotificationRead } from '@/hooks/mutations/useMarkNotificationRead';
import { useNotifications } from '@/hooks/queries/useNotifications';
import { useUnreadNotificationCount } from '@/hooks/queries/useUnreadNotificationCount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { getNotificationAction } from '@/navigation/getNotificationAction';
import type { StackScreenProps } from '@/navigation/types';
import { getListItems } from '@/query/pagedList';
import { getErrorMessage } from '@/utils/errorMessages';
import { serializeLocalDate } from '@/utils/localDates';

export function NotificationsScreen({
    navigation,
    route,
}: StackScreenProps<'Notifications'>): ReactElement {
    const isMember = useCurrentUser().user.role === 'member';
    const now = useNow();
    const query = useNotifications();
    const unreadCount = useUnreadNotificationCount();
    const { permission } = useNotificationPermission();
    const { mutate: markRead } = useMarkNotificationRead();
    const markAllRead = useMarkAllNotificationsRead();
    const { params } = route;

    // A push holds only an id, so the server names its subject. If that fails, the list remains.
    useEffect(() => {
        if (params) {
            markRead(params.notificationId, {
                onSuccess(notification) {
                    if (navigation.isFocused()) {
                        navigation.dispatch(getNotificationAction(notification, isMember));
                    }
                },
            });
        }
    }, [params, markRead, navigation, isMember]);

    function openNotification(notification: Schemas['Notification']): void {
        if (notification.readAt === null) {
            markRead(notification.id);
        }
        navigation.dispatch(getNotificationAction(notification, isMember));
    }

    function getSectionTitle({ createdAt }: Schemas['Notification']): string {
        return serializeLocalDate(new Date(createdAt)) === serializeLocalDate(new Date(now))
            ? 'Today'
            : 'Earlier';
    }

    return (
        <StackFrame
            title="Notifications"
            action={
                unreadCount > 0 && (
                    <IconButton
                        icon="checkmark-done"
                        label="Mark all as read"
                        isDisabled={markAllRead.isPending}
                        onPress={markAllRead.mutate}
                    />
                )
            }
        >
            <PagedList
                query={query}
                subject="your notifications"
                items={getListItems(query.data)}
                getKey={({ id }) => id}
                getSectionTitle={getSectionTitle}
                renderItem={(notification) => (
                    <NotificationListRow
                        notification={notification}
                        isMember={isMember}
                        now={now}
                        onPress={() => openNotification(notification)}
                    />
                )}
                header={
                    markAllRead.isError ? (
                        <InlineError
                            message={getErrorMessage(markAllRead.error)}
                            onRetry={markAllRead.mutate}
                        />
                    ) : (
                        permission !== 'granted' && <NotificationPermissionBanner />
                    )
                }
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title="No notifications yet."
                        message={
                            isMember
                                ? 'Comments, goals and messages from your care team will show here.'
                                : 'Alerts, messages and completed goals from your members will show here.'
                        }
                        action={{
                            label: 'Notification settings',
                            onPress: () => navigation.navigate('Account'),
                        }}
                    />
                }
            />
        </StackFrame>
    );
}
