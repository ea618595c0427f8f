import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { durations, iconSizes, sizes } from '@/theme';

interface GoalCheckboxProps {
    label: string;
    isChecked: boolean;
    /** Plays the check mark's entrance. A recycled list row must not. */
    isAnimated: boolean;
    onPress: () => void;
}

export function GoalCheckbox({
    label,
    isChecked,
    isAnimated,
    onPress,
}: GoalCheckboxProps): ReactElement {
    return (
        <Touchable
            role="checkbox"
            label={label}
            aria-checked={isChecked}
            onPress={() => onPress()}
            style={styles.checkbox}
        >
            {isChecked ? (
                <Animated.View
                    entering={
                        isAnimated
                            ? ZoomIn.springify(durations.medium).dampingRatio(0.5)
                            : undefined
                    }
                >
                    <Icon name="checkmark-circle" size={iconSizes.lg} color="success" />
                </Animated.View>
            ) : (
                <Icon name="ellipse-outline" size={iconSizes.lg} color="tertiary" />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // The 44-point target extends past the icon without moving it.
    checkbox: {
        alignItems: 'center',
        justifyContent: 'center',
        margin: (iconSizes.lg - sizes.touchTarget) / 2,
    },
});
