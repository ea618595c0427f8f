import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
    Keyboard,
    ScrollView,
    TextInput,
    View,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { spacing } from '@/theme';

interface OverlayScrollViewProps {
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Keeps the label above a focused input in view. */
const LABEL_CLEARANCE = spacing.xxl;

/**
 * The scrolling body of a sheet or dialog. `ModalLayer` shortens it when the keyboard opens, which
 * can leave the focused input below its lower edge.
 */
export function OverlayScrollView({
    contentStyle,
    children,
}: OverlayScrollViewProps): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            if (contentRef.current) {
                TextInput.State.currentlyFocusedInput()?.measureLayout(
                    contentRef.current,
                    (_x, y) => scrollViewRef.current?.scrollTo({ y: y - LABEL_CLEARANCE }),
                    // Measuring fails for the input of another overlay, which scrolls itself.
                    () => undefined,
                );
            }
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
        >
            <View ref={contentRef} collapsable={false} style={contentStyle}>
                {children}
            </View>
        </ScrollView>
    );
}
