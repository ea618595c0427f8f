import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '@/theme';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
    message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
    useAnnouncement(message);
    return (
        <View role="alert" style={styles.error}>
            <Decoration>
                <Icon name="alert-circle" size={iconSizes.sm} color="error" />
            </Decoration>
            <Text variant="secondary" color="error" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    error: { flexDirection: 'row', gap: spacing.xs },
    message: { flex: 1 },
});
