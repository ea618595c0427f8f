import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { DeliveryStatus } from '@/outbox/threadItems';
import type { OutboxEntry } from '@/outbox/types';
import { iconSizes, spacing } from '@/theme';

export interface FailedMessageActions {
    onRetry: (entryId: string) => void;
    onDelete: (entryId: string) => void;
}

interface MessageStatusProps extends FailedMessageActions {
    status: DeliveryStatus;
    entry?: OutboxEntry;
}

const STATUS_APPEARANCES: Record<DeliveryStatus, { icon: IconName; label: string }> = {
    sending: { icon: 'time-outline', label: 'Sending…' },
    sent: { icon: 'checkmark', label: 'Sent' },
    read: { icon: 'checkmark-done', label: 'Read' },
    failed: { icon: 'alert-circle', label: 'Not sent.' },
};

export function MessageStatus({
    status,
    entry,
    onRetry,
    onDelete,
}: MessageStatusProps): ReactElement {
    const { icon, label } = STATUS_APPEARANCES[status];
    const color = status === 'failed' ? 'error' : 'tertiary';
    return (
        <View style={styles.row}>
            <View style={styles.status}>
                <Icon name={icon} size={iconSizes.xs} color={color} />
                <Text variant="caption" color={color}>
                    {label}
                </Text>
            </View>
            {status === 'failed' && entry && (
                <>
                    <LinkButton label="Retry" color="error" onPress={() => onRetry(entry.id)} />
                    <LinkButton
                        label="Delete"
                        color="secondary"
                        onPress={() => onDelete(entry.id)}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xs,
    },
});
