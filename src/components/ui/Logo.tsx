import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

interface LogoProps {
    size?: number;
}

/** The same drawing as assets/logo.svg. Its colours do not follow the theme. */
export function Logo({ size = 72 }: LogoProps): ReactElement {
    const gradientId = useId();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 64 64">
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
                        <Stop offset={0} stopColor="#1f7bff" />
                        <Stop offset={1} stopColor="#12368f" />
                    </LinearGradient>
                </Defs>
                <Rect width={64} height={64} rx={15} fill={`url(#${gradientId})`} />
                <G strokeLinecap="round" strokeLinejoin="round">
                    <Path
                        d="M14 50v-5h12v-9h12v-9h12v23z"
                        fill="#fff"
                        stroke="#fff"
                        strokeWidth={3}
                    />
                    <Path d="M13 33 39 13.5h11" fill="none" stroke="#8fe6ff" strokeWidth={4.5} />
                </G>
            </Svg>
        </View>
    );
}
