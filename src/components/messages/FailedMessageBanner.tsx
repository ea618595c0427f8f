import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { listUnsentMessages } from '@/outbox/threadItems';
import { formatCount } from '@/utils/text';

/** A message to a member who was then reassigned has no Inbox row, so this leads to it. */
export function FailedMessageBanner(): ReactElement | null {
    const navigation = useNavigation();
    const failedEntries = listUnsentMessages(useOutboxEntries()).filter(
        ({ syncState }) => syncState === 'failed',
    );
    const memberId = failedEntries[0]?.payload.memberId;
    if (memberId === undefined) {
        return null;
    }
    return (
        <Banner
            icon="alert-circle"
            tone="error"
            title={`${formatCount(failedEntries.length, 'message')} not sent`}
            action={{
                label: 'Review',
                onPress: () => navigation.navigate('Conversation', { memberId }),
            }}
        />
    );
}
