import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { StackFrame } from './StackFrame';
import type { StackHeaderProps } from './StackHeader';

interface FormFrameProps extends StackHeaderProps {
    /** The submit button, below any `InlineError`. It stays above the keyboard. */
    footer: ReactNode;
    children: ReactNode;
}

/** With large text, an error in the footer can be taller than the screen. */
const MAX_FOOTER_HEIGHT_RATIO = 0.55;

export function FormFrame({ footer, children, ...headerProps }: FormFrameProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const footerRef = useRef<ScrollView>(null);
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
                <ScrollView
                    ref={footerRef}
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    onContentSizeChange={() => footerRef.current?.scrollToEnd({ animated: false })}
                    onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    style={[styles.footer, { maxHeight: windowHeight * MAX_FOOTER_HEIGHT_RATIO }]}
                    contentContainerStyle={[
                        styles.footerContent,
                        { paddingBottom: insets.bottom + spacing.md },
                    ]}
                >
                    {footer}
                </ScrollView>
            </KeyboardStickyView>
        </StackFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
    footerContent: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
    footer: {
        borderTopWidth: sizes.border,
        borderTopColor: colors.borderColor,
        backgroundColor: colors.screenBackground,
    },
}));
