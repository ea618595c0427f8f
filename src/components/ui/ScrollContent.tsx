import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
    onRefresh?: () => Promise<unknown>;
    children: ReactNode;
}

/** Keeps the button below a focused input visible above the keyboard. */
const KEYBOARD_CLEARANCE = 80;

export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
    const padding = useContentPadding();
    const refreshControl = useRefreshControl(onRefresh);
    return (
        <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, padding]}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md },
});
