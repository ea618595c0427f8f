import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { ActionBar } from './ActionBar';
import { StackFrame } from './StackFrame';
import type { StackHeaderProps } from './StackHeader';

interface FormFrameProps extends StackHeaderProps {
    /** The submit button, below any `InlineError`. It stays above the keyboard. */
    footer: ReactNode;
    children: ReactNode;
}

export function FormFrame({ footer, children, ...headerProps }: FormFrameProps): ReactElement {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <StackFrame {...headerProps}>
            <KeyboardAwareScrollView
                tabIndex={0}
                bottomOffset={footerHeight - insets.bottom + spacing.xxl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {children}
            </KeyboardAwareScrollView>
            {/* The open keyboard covers the home indicator, so the offset cancels that inset. */}
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
                <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                    {footer}
                </ActionBar>
            </KeyboardStickyView>
        </StackFrame>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
