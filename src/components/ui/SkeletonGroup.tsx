import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { durations, spacing } from '@/theme';

interface SkeletonGroupProps {
    children: ReactNode;
}

/** Pulses the skeletons in `children`, and presents them to screen readers as one indicator. */
export function SkeletonGroup({ children }: SkeletonGroupProps): ReactElement {
    const isMotionReduced = useReducedMotion();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        if (!isMotionReduced) {
            opacity.set(withRepeat(withTiming(0.55, { duration: durations.long }), -1, true));
        }
        return () => cancelAnimation(opacity);
    }, [isMotionReduced, opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.group, pulseStyle]}
        >
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.md },
});
