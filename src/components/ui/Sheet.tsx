import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, radii, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { OverlayScrollView } from './OverlayScrollView';
import { Portal } from './Portal';
import { Text } from './Text';

interface SheetProps {
    isVisible: boolean;
    title: string;
    onClose: () => void;
    /** Rendered through `Portal`, so a form and its state must be inside `children`. */
    children: ReactNode;
}

// SlideInDown ends at the position measured at its start, which is stale once the keyboard opens.
const ENTRANCE = FadeInDown.duration(durations.medium);

export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement | null {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    if (!isVisible) {
        return null;
    }
    return (
        <Portal>
            <ModalLayer role="dialog" label={title} alignment="flex-end" onDismiss={onClose}>
                <Animated.View entering={ENTRANCE} style={styles.sheet}>
                    <View style={styles.header}>
                        <Text variant="heading" role="heading" style={styles.title}>
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            label="Close"
                            color="secondary"
                            onPress={onClose}
                        />
                    </View>
                    <OverlayScrollView
                        contentStyle={[
                            styles.content,
                            { paddingBottom: insets.bottom + spacing.lg },
                        ]}
                    >
                        {children}
                    </OverlayScrollView>
                </Animated.View>
            </ModalLayer>
        </Portal>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    sheet: {
        flexShrink: 1,
        backgroundColor: colors.screenBackground,
        borderTopLeftRadius: radii.hero,
        borderTopRightRadius: radii.hero,
        borderTopWidth: sizes.border,
        borderColor: colors.borderColor,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.gutter,
        paddingRight: spacing.sm,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
