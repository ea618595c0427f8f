import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, iconSizes, radii, sizes, type ForegroundColor } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'filled' | 'secondary';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    variant?: IconButtonVariant;
    color?: ForegroundColor;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const ICON_COLORS: Record<IconButtonVariant, ForegroundColor> = {
    plain: 'accent',
    tinted: 'accent',
    filled: 'onFill',
    secondary: 'primary',
};

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    color = ICON_COLORS[variant],
    isDisabled,
    style,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            label={label}
            onPress={() => onPress()}
            isDisabled={isDisabled}
            style={[styles.button, styles[variant], style]}
        >
            <Icon
                name={icon}
                color={color}
                size={variant === 'plain' ? iconSizes.lg : iconSizes.md}
            />
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    plain: {},
    tinted: { backgroundColor: tints.accent },
    filled: { backgroundColor: colors.buttonFill },
    secondary: { backgroundColor: colors.elevatedBackground, borderRadius: radii.control },
}));
