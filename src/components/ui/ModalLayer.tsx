import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, spacing } from '@/theme';
import { useAnnouncement } from './useAnnouncement';

interface ModalLayerProps {
    role: 'dialog' | 'alertdialog';
    label: string;
    alignment: 'center' | 'flex-end';
    onDismiss: () => void;
    children: ReactNode;
}

/** The scrim, the dismissal gestures and the keyboard avoidance that sheets and dialogs share. */
export function ModalLayer({
    role,
    label,
    alignment,
    onDismiss,
    children,
}: ModalLayerProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const dismissLayer = useEffectEvent(onDismiss);
    // Screen readers announce a native modal by themselves, but not a view that covers the screen.
    useAnnouncement(label);

    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            dismissLayer();
            return true;
        });
        return () => subscription.remove();
    }, []);

    return (
        <View
            role={role}
            aria-label={label}
            aria-modal
            onAccessibilityEscape={onDismiss}
            style={styles.fill}
        >
            <Animated.View
                entering={FadeIn.duration(durations.short)}
                style={[StyleSheet.absoluteFill, styles.scrim]}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View
                    style={[
                        styles.fill,
                        { justifyContent: alignment, paddingTop: insets.top + spacing.lg },
                    ]}
                >
                    <Pressable
                        aria-hidden
                        accessible={false}
                        tabIndex={-1}
                        // A tap beside an open keyboard closes only the keyboard, so typed text stays.
                        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss())}
                        style={StyleSheet.absoluteFill}
                    />
                    {children}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    fill: { flex: 1 },
    scrim: { backgroundColor: colors.scrimColor },
}));
