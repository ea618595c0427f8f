import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsMinimalLayout, useTheme, type Tone } from '@/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Tone;
    action?: { label: string; onPress: () => void; isLoading?: boolean };
    /** A smaller form, for a card or for a tab inside a screen. */
    isCompact?: boolean;
}

export function EmptyState({
    icon,
    title,
    message,
    tone = 'accent',
    action,
    isCompact = false,
}: EmptyStateProps): ReactElement {
    const { tints } = useTheme();
    const isMinimal = useIsMinimalLayout();
    return (
        <View style={[styles.container, !isCompact && styles.fill, isMinimal && styles.minimal]}>
            {!isMinimal && (
                <View
                    style={[
                        styles.halo,
                        {
                            backgroundColor: tints[tone],
                            padding: isCompact ? spacing.sm : spacing.lg,
                        },
                    ]}
                >
                    <IconCircle icon={icon} tone={tone} size={isCompact ? 52 : 84} />
                </View>
            )}
            <Text variant={isCompact ? 'cardTitle' : 'heading'} role="heading" align="center">
                {title}
            </Text>
            {message ? (
                <Text color="secondary" align="center" style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xl,
    },
    fill: { flexGrow: 1 },
    minimal: { paddingHorizontal: 0 },
    halo: { marginBottom: spacing.sm, borderRadius: radii.pill },
    message: { maxWidth: 300 },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
