import type { ReactElement } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
    /** The accessible name. */
    label: string;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a name, a pressed state and a 44-point target. */
export function Touchable({
    label,
    role = 'button',
    isDisabled = false,
    style,
    ...pressableProps
}: TouchableProps): ReactElement {
    return (
        <Pressable
            {...pressableProps}
            role={role}
            aria-label={label}
            disabled={isDisabled}
            style={({ pressed }) => [
                styles.target,
                isDisabled && styles.disabled,
                style,
                pressed && styles.pressed,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
