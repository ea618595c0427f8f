import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';
import { ConversationRow } from '@/components/messages/ConversationRow';
import { FailedMessageBanner } from '@/components/messages/FailedMessageBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useConversations } from '@/hooks/queries/useConversations';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useNow } from '@/hooks/useNow';
import { useUserSession } from '@/hooks/useUserSession';
import { getListItems } from '@/query/pagedList';

export function InboxScreen(): ReactElement {
    const navigation = useNavigation();
    const { userId } = useUserSession();
    const now = useNow();
    const query = useConversations(useIsScreenVisible());
    const conversations = useMemo(() => getListItems(query.data), [query.data]);

    return (
        <TabFrame title="Inbox">
            <PagedList
                query={query}
                subject="your inbox"
                items={conversations}
                getKey={({ id }) => id}
                renderItem={(conversation) => (
                    <ConversationRow
                        conversation={conversation}
                        userId={userId}
                        now={now}
                        onPress={() =>
                            navigation.navigate('Conversation', { memberId: conversation.memberId })
                        }
                    />
                )}
                header={<FailedMessageBanner />}
                skeleton={<SkeletonRows count={6} hasAvatar />}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title="No conversations yet."
                        message="Your members’ messages will show here. Start one from the roster."
                        action={{
                            label: 'Go to roster',
                            onPress: () => navigation.navigate('StaffTabs', { screen: 'Roster' }),
                        }}
                    />
                }
            />
        </TabFrame>
    );
}
