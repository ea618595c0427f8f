import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createThemedStyles, durations, radii, sizes, spacing, useIsMinimalLayout } from '@/theme';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { ModalLayer } from './ModalLayer';
import { OverlayScrollView } from './OverlayScrollView';
import { Portal } from './Portal';
import { Text } from './Text';

interface ConfirmDialogProps {
    isVisible: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isLoading?: boolean;
    errorMessage?: string;
    onConfirm: () => void;
    onCancel: () => void;
    children?: ReactNode;
}

export function ConfirmDialog({
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isLoading = false,
    errorMessage,
    onConfirm,
    onCancel,
    children,
}: ConfirmDialogProps): ReactElement | null {
    const styles = useStyles();
    const isMinimal = useIsMinimalLayout();
    if (!isVisible) {
        return null;
    }
    return (
        <Portal>
            <ModalLayer role="alertdialog" label={title} alignment="center" onDismiss={onCancel}>
                <Animated.View entering={FadeIn.duration(durations.short)} style={styles.dialog}>
                    <OverlayScrollView contentStyle={[styles.content, isMinimal && styles.minimal]}>
                        <Text variant="heading" role="heading">
                            {title}
                        </Text>
                        <Text color="secondary">{message}</Text>
                        {children}
                        {errorMessage ? <InlineError message={errorMessage} /> : null}
                        <View style={styles.actions}>
                            <Button
                                label={confirmLabel}
                                variant={isDestructive ? 'destructive' : 'primary'}
                                isLoading={isLoading}
                                onPress={onConfirm}
                            />
                            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
                        </View>
                    </OverlayScrollView>
                </Animated.View>
            </ModalLayer>
        </Portal>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    dialog: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '88%',
        maxWidth: 400,
        marginBottom: spacing.xxl,
        overflow: 'hidden',
        borderRadius: radii.hero,
        borderWidth: sizes.border,
        borderColor: colors.borderColor,
        backgroundColor: colors.cardBackground,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    minimal: { padding: spacing.lg },
    actions: { gap: spacing.sm, marginTop: spacing.md },
}));
