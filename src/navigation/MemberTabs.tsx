import { useState, type ReactElement } from 'react';
import { CreateSheet } from '@/components/checkIns/CreateSheet';
import { useUnreadMessageCount } from '@/hooks/queries/useUnreadMessageCount';
import { HistoryScreen } from '@/screens/member/HistoryScreen';
import { HomeScreen } from '@/screens/member/HomeScreen';
import { JournalScreen } from '@/screens/member/JournalScreen';
import { MessagesScreen } from '@/screens/member/MessagesScreen';
import { TabBar } from './TabBar';
import { Tabs } from './tabs';

export function MemberTabs(): ReactElement {
    const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
    const unreadCount = useUnreadMessageCount();
    return (
        <>
            <Tabs.Navigator
                screenOptions={{ headerShown: false }}
                tabBar={(props) => (
                    <TabBar {...props} onCreatePress={() => setIsCreateSheetVisible(true)} />
                )}
            >
                <Tabs.Screen name="Home" component={HomeScreen} />
                <Tabs.Screen name="History" component={HistoryScreen} />
                <Tabs.Screen name="Journal" component={JournalScreen} />
                <Tabs.Screen
                    name="Messages"
                    component={MessagesScreen}
                    options={{ tabBarBadge: unreadCount }}
                />
            </Tabs.Navigator>
            <CreateSheet
                isVisible={isCreateSheetVisible}
                onClose={() => setIsCreateSheetVisible(false)}
            />
        </>
    );
}
