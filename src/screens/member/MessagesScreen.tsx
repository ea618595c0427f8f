import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageThread } from '@/components/messages/MessageThread';
import { ResponseTimeNotice } from '@/components/messages/ResponseTimeNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUserSession } from '@/hooks/useUserSession';
import { spacing } from '@/theme';

/** Clears the tab bar's raised button. */
const BOTTOM_INSET = spacing.lg;

export function MessagesScreen(): ReactElement {
    const { userId } = useUserSession();
    return (
        <TabFrame title="Care team">
            <ResponseTimeNotice />
            <MessageThread
                memberId={userId}
                bottomInset={BOTTOM_INSET}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title="No messages yet."
                        message="Say hello or ask a question. Only you and your care team see this conversation."
                    />
                }
                footer={<MessageComposer memberId={userId} label="Message your care team" />}
            />
        </TabFrame>
    );
}
