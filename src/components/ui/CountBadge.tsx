import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, fontScaleLimits, radii, spacing } from '@/theme';
import { Text } from './Text';

interface CountBadgeProps {
    count: number;
    style?: StyleProp<ViewStyle>;
}

const MAX_COUNT = 99;
const BADGE_SIZE = 18;

/** Hidden from screen readers: the enclosing control's label states `count`. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
    const styles = useStyles();
    if (count <= 0) {
        return null;
    }
    return (
        <View aria-hidden style={[styles.badge, style]}>
            <Text
                variant="captionStrong"
                color="onFill"
                maxFontSizeMultiplier={fontScaleLimits.bar}
                style={styles.count}
            >
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    badge: {
        minWidth: BADGE_SIZE,
        minHeight: BADGE_SIZE,
        paddingHorizontal: spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.badgeFill,
    },
    count: { fontSize: 11, fontWeight: '700' },
}));
