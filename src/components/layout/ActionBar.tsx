import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';

type ActionBarProps = Pick<ViewProps, 'children' | 'onLayout'>;

/** Holds a screen's main action below its scrolling content, clear of the home indicator. */
export function ActionBar(props: ActionBarProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return <View {...props} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: sizes.border,
        borderTopColor: colors.borderColor,
        backgroundColor: colors.screenBackground,
    },
}));
