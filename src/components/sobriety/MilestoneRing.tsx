import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durations, useTheme } from '@/theme';

interface MilestoneRingProps {
    /** From 0 to 1. */
    fraction: number;
    children: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 122;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function MilestoneRing({ fraction, children }: MilestoneRingProps): ReactElement {
    const { colors } = useTheme();
    const drawnFraction = useSharedValue(0);
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - drawnFraction.get()),
    }));

    useEffect(() => {
        drawnFraction.set(withTiming(fraction, { duration: durations.long }));
    }, [drawnFraction, fraction]);

    return (
        <View style={styles.ring}>
            <View style={styles.drawing}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE_PROPS} stroke={colors.soberCardOverlay} />
                    <AnimatedCircle
                        {...CIRCLE_PROPS}
                        stroke={colors.soberCardRing}
                        strokeLinecap="round"
                        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                        animatedProps={arcProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    // An SVG circle starts at three o'clock.
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
