import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldFrameProps {
    label: string;
    counter?: ReactNode;
    hint?: string;
    error?: string;
    children: ReactNode;
}

export function FieldFrame({
    label,
    counter,
    hint,
    error,
    children,
}: FieldFrameProps): ReactElement {
    return (
        <View style={styles.field}>
            <View style={styles.labelRow}>
                <Text variant="secondary" style={styles.label}>
                    {label}
                </Text>
                {counter}
            </View>
            {children}
            {error ? <FieldError message={error} /> : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    labelRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
    },
    label: { flexGrow: 1, flexShrink: 1 },
});
