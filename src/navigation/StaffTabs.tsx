import type { ReactElement } from 'react';
import { useOpenAlertCount } from '@/hooks/queries/useOpenAlertCount';
import { useUnreadMessageCount } from '@/hooks/queries/useUnreadMessageCount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { PeopleScreen } from '@/screens/admin/PeopleScreen';
import { AlertsScreen } from '@/screens/staff/AlertsScreen';
import { InboxScreen } from '@/screens/staff/InboxScreen';
import { RosterScreen } from '@/screens/staff/RosterScreen';
import { TabBar } from './TabBar';
import { Tabs } from './tabs';

export function StaffTabs(): ReactElement {
    const { user } = useCurrentUser();
    const alertCount = useOpenAlertCount();
    const unreadCount = useUnreadMessageCount();
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tabs.Screen name="Roster" component={RosterScreen} />
            <Tabs.Screen
                name="Alerts"
                component={AlertsScreen}
                options={{ tabBarBadge: alertCount }}
            />
            <Tabs.Screen
                name="Inbox"
                component={InboxScreen}
                options={{ tabBarBadge: unreadCount }}
            />
            {user.role === 'admin' && <Tabs.Screen name="People" component={PeopleScreen} />}
        </Tabs.Navigator>
    );
}
