import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Touchable } from './Touchable';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
    { onPress: () => void; label: string } | { onPress?: undefined; label?: undefined }
);

export function Card({ children, style, onPress, label }: CardProps): ReactElement {
    const styles = useStyles();
    if (onPress) {
        return (
            <Touchable label={label} onPress={() => onPress()} style={[styles.card, style]}>
                {children}
            </Touchable>
        );
    }
    return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        gap: spacing.md,
        padding: spacing.lg,
        backgroundColor: colors.cardBackground,
        borderColor: colors.borderColor,
        borderWidth: sizes.border,
        borderRadius: radii.card,
    },
}));
