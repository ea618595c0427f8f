import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';

type ActionBarProps = Pick<ViewProps, 'children' | 'onLayout'>;

/** With large text, an error above the action can be taller than the screen. */
const MAX_HEIGHT_RATIO = 0.55;

/** Holds a screen's main action below its scrolling content, clear of the home indicator. */
export function ActionBar(props: ActionBarProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const scrollViewRef = useRef<ScrollView>(null);
    return (
        <ScrollView
            {...props}
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
            style={[styles.bar, { maxHeight: windowHeight * MAX_HEIGHT_RATIO }]}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        flexGrow: 0,
        flexShrink: 0,
        borderTopWidth: sizes.border,
        borderTopColor: colors.borderColor,
        backgroundColor: colors.screenBackground,
    },
    content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
