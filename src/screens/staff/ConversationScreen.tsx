import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '@/api/errors';
import { StackFrame } from '@/components/layout/StackFrame';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageThread } from '@/components/messages/MessageThread';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useMember } from '@/hooks/queries/useMember';
import type { StackScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { getFirstName } from '@/utils/names';

export function ConversationScreen({
    navigation,
    route,
}: StackScreenProps<'Conversation'>): ReactElement {
    const { memberId } = route.params;
    const insets = useSafeAreaInsets();
    const { data: member, error } = useMember(memberId);
    const firstName = member ? getFirstName(member.displayName) : 'this member';

    function renderFooter(): ReactElement | null {
        if (hasErrorCode(error, 'not_found')) {
            return null;
        }
        if (member?.status === 'deactivated') {
            return (
                <View style={styles.notice}>
                    <Banner
                        icon="pause-circle-outline"
                        tone="neutral"
                        title={`${firstName}’s account is deactivated, so they can’t get messages.`}
                    />
                </View>
            );
        }
        return <MessageComposer memberId={memberId} label={`Message ${firstName}`} />;
    }

    return (
        <StackFrame
            title={member?.displayName ?? 'Conversation'}
            action={
                member && (
                    <IconButton
                        icon="person-circle-outline"
                        label={`View ${firstName}’s details`}
                        onPress={() =>
                            navigation.navigate('MemberDetail', { memberId }, { pop: true })
                        }
                    />
                )
            }
        >
            <MessageThread
                key={memberId}
                memberId={memberId}
                bottomInset={insets.bottom}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        title="No messages yet."
                        message={`What you write here goes to ${firstName} and the rest of their care team.`}
                    />
                }
                footer={renderFooter()}
            />
        </StackFrame>
    );
}

const styles = StyleSheet.create({
    notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
