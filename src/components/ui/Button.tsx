import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import {
    createThemedStyles,
    radii,
    sizes,
    spacing,
    useIsMinimalLayout,
    useTheme,
    type ForegroundColor,
} from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `surface` is for use on a tinted banner. */
type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'destructive';

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    size?: 'regular' | 'compact';
    icon?: IconName;
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Replaces `label` as the accessible name, where several buttons share one label. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
    primary: 'onFill',
    secondary: 'primary',
    surface: 'primary',
    destructive: 'error',
};

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    isLoading = false,
    isDisabled = false,
    accessibilityLabel = label,
    style,
}: ButtonProps): ReactElement {
    const styles = useStyles();
    const { foregrounds } = useTheme();
    const isMinimal = useIsMinimalLayout();
    const color = LABEL_COLORS[variant];

    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={[
                styles.button,
                styles[size],
                styles[variant],
                isMinimal && styles.minimal,
                isLoading && styles.loading,
                style,
            ]}
        >
            {isLoading && <ActivityIndicator aria-hidden color={foregrounds[color]} />}
            {!isLoading && !isMinimal && icon && <Icon name={icon} color={color} />}
            <Text
                variant={size === 'compact' ? 'link' : 'bodyStrong'}
                color={color}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, tints, isDark }) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
    },
    regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
    compact: { paddingHorizontal: spacing.lg },
    minimal: { paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.buttonFill },
    secondary: { backgroundColor: colors.elevatedBackground },
    surface: { backgroundColor: isDark ? colors.screenBackground : colors.cardBackground },
    destructive: { backgroundColor: tints.error },
    loading: { opacity: 0.85 },
    label: { flexShrink: 1 },
}));
