import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { durations, useTheme } from '@/theme';

const SPARKLE_PATH = 'M10 0q1.5 8.5 10 10-8.5 1.5-10 10-1.5-8.5-10-10 8.5-1.5 10-10z';

/** In the corners of the ring's square, where they cover no text. */
const SPARKLES = [
    { size: 16, position: { top: -4, right: 4 } },
    { size: 8, position: { top: 16, right: -3 } },
    { size: 10, position: { top: 2, left: 0 } },
    { size: 13, position: { bottom: -2, left: -4 } },
    { size: 8, position: { bottom: 2, right: 2 } },
];

export function MilestoneSparkles(): ReactElement {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            {SPARKLES.map(({ size, position }, index) => (
                <Animated.View
                    key={index}
                    entering={ZoomIn.duration(durations.medium).delay(
                        durations.long + index * durations.short,
                    )}
                    style={[styles.sparkle, position]}
                >
                    <Svg width={size} height={size} viewBox="0 0 20 20">
                        <Path d={SPARKLE_PATH} fill={colors.onFillText} />
                    </Svg>
                </Animated.View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    sparkle: { position: 'absolute' },
});
