import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
    message: string;
    onExpire: () => void;
}

const DISPLAY_DURATION_MS = 3000;
/** Clears the tab bar with its raised button, and a form's footer. */
const BOTTOM_OFFSET = 88;

export function Toast({ message, onExpire }: ToastProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useAnnouncement(message);

    useEffect(() => {
        const timer = setTimeout(onExpire, DISPLAY_DURATION_MS);
        return () => clearTimeout(timer);
    }, [onExpire]);

    return (
        <Animated.View
            entering={FadeIn.duration(durations.short)}
            style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
            <View role="status" style={styles.toast}>
                <Icon name="checkmark-circle" color="onFill" />
                <Text variant="bodyMedium" color="onFill" style={styles.message}>
                    {message}
                </Text>
            </View>
        </Animated.View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        left: spacing.gutter,
        right: spacing.gutter,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.hero,
        backgroundColor: colors.toastFill,
        boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    },
    message: { flexShrink: 1 },
}));
