import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUnreadMessageCount } from '@/hooks/queries/useUnreadMessageCount';
import { formatUnreadCount } from '@/utils/messageText';

export function UnreadMessagesRow(): ReactElement | null {
    const navigation = useNavigation();
    const unreadCount = useUnreadMessageCount();
    if (unreadCount === 0) {
        return null;
    }
    return (
        <RowGroup>
            <Row
                isProminent
                leading={<IconCircle icon="chatbubble-ellipses" />}
                title={formatUnreadCount(unreadCount)}
                subtitle="From your care team"
                onPress={() =>
                    navigation.navigate('MemberTabs', { screen: 'Messages' }, { pop: true })
                }
            />
        </RowGroup>
    );
}
