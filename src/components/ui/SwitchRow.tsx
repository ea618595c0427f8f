import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durations, radii, spacing } from '@/theme';
import { RowFrame } from './RowFrame';
import { RowText } from './RowText';
import { useSelectionHandler } from './useSelectionHandler';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
}

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, because the native control alone is below the 44-point target. */
export function SwitchRow({
    title,
    subtitle,
    value,
    onChange,
    isDisabled,
}: SwitchRowProps): ReactElement {
    const styles = useStyles();
    const selectValue = useSelectionHandler(onChange);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
        ],
    }));

    return (
        <RowFrame
            role="switch"
            label={title}
            accessibilityHint={subtitle}
            aria-checked={value}
            isDisabled={isDisabled}
            onPress={() => selectValue(!value)}
        >
            <RowText title={title} subtitle={subtitle} />
            <View style={[styles.track, value && styles.trackOn]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </RowFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
        padding: spacing.xxs,
        borderRadius: radii.pill,
        backgroundColor: colors.switchTrack,
    },
    trackOn: { backgroundColor: colors.buttonFill },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.onFillText,
    },
}));
