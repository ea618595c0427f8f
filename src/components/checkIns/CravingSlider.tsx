import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectionHandler } from '@/components/ui/useSelectionHandler';
import { sizes, spacing, useTheme } from '@/theme';
import { getCravingLabel, MAXIMUM_CRAVING } from '@/utils/checkIns';

interface CravingSliderProps {
    value: number;
    onValueChange: (craving: number) => void;
}

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Screen readers adjust the wrapper, since the native slider cannot speak a value's description. */
export function CravingSlider({ value, onValueChange }: CravingSliderProps): ReactElement {
    const { colors, isDark } = useTheme();
    const selectCraving = useSelectionHandler(onValueChange);

    function changeCraving(craving: number): void {
        if (craving !== value && craving >= 0 && craving <= MAXIMUM_CRAVING) {
            selectCraving(craving);
        }
    }

    return (
        <View
            accessible
            // `role="slider"` would not set the adjustable trait on iOS.
            accessibilityRole="adjustable"
            aria-label="Cravings"
            aria-valuemin={0}
            aria-valuemax={MAXIMUM_CRAVING}
            aria-valuenow={value}
            aria-valuetext={`${value} of ${MAXIMUM_CRAVING}, ${getCravingLabel(value)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                changeCraving(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            style={styles.wrapper}
        >
            <View aria-hidden>
                <Slider
                    minimumValue={0}
                    maximumValue={MAXIMUM_CRAVING}
                    step={1}
                    value={value}
                    tapToSeek
                    onValueChange={changeCraving}
                    minimumTrackTintColor={colors.buttonFill}
                    maximumTrackTintColor={colors.borderColor}
                    thumbTintColor={isDark ? colors.onFillText : colors.buttonFill}
                    thumbSize={THUMB_SIZE}
                    style={styles.slider}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    wrapper: { marginVertical: -spacing.xxs },
    slider: { height: sizes.touchTarget },
});
