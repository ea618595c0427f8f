import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface RowGroupItemProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One slice of a `RowGroup`, for virtualized lists whose rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
            <View style={isFirst && styles.dividerClip}>
                <View style={isFirst && styles.dividerOffset}>{children}</View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    item: {
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.cardBackground,
        borderColor: colors.borderColor,
        borderLeftWidth: sizes.border,
        borderRightWidth: sizes.border,
    },
    first: {
        borderTopWidth: sizes.border,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    last: {
        borderBottomWidth: sizes.border,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    dividerClip: { overflow: 'hidden' },
    dividerOffset: { marginTop: -sizes.border },
}));
