import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { Touchable } from './Touchable';

type RowFrameProps = { children: ReactNode } & (
    Omit<ComponentProps<typeof Touchable>, 'children'> | { label?: undefined }
);

/** The divider, padding and horizontal layout of a row in a `RowGroup`. `label` makes it a control. */
export function RowFrame({ children, ...controlProps }: RowFrameProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.divider}>
            {controlProps.label === undefined ? (
                <View style={styles.row}>{children}</View>
            ) : (
                <Touchable {...controlProps} style={[styles.row, controlProps.style]}>
                    {children}
                </Touchable>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    divider: { borderTopWidth: sizes.border, borderTopColor: colors.borderColor },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.row,
        paddingVertical: spacing.md,
    },
}));
