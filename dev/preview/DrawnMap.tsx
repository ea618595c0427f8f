import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { MapProps } from '@/services/types/map';

const PALETTES = {
    light: { land: '#e9e7e2', road: '#ffffff', park: '#cde6c4', water: '#b5daf2' },
    dark: { land: '#242b35', road: '#3b4553', park: '#22402f', water: '#1a3350' },
};
const PIN_COLOR = '#0b66f0';

const STREETS_PATH =
    'M-40 30H440M-40 90H440M-40 210H440M-40 270H440M30-60V360M100-60V360M170-60V360M310-60V360';
const AVENUES_PATH = 'M-40 165H440M240-60V360';
const RIVER_PATH = 'M370-20C340 80 400 170 340 320H420V-20Z';
const PIN_PATH = 'M200 150c-9-12-15-19-15-27a15 15 0 0 1 30 0c0 8-6 15-15 27Z';

/** An invented street grid with a pin. The preview loads no map tiles. */
export function DrawnMap({ accessibilityLabel, style }: MapProps): ReactElement {
    const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
    return (
        <View role="img" accessibilityLabel={accessibilityLabel} style={[styles.frame, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 400 300"
                preserveAspectRatio="xMidYMid slice"
                style={StyleSheet.absoluteFill}
            >
                <Rect width={400} height={300} fill={palette.land} />
                <G transform="rotate(-12 200 150)" stroke={palette.road}>
                    <Rect x={30} y={90} width={140} height={75} fill={palette.park} />
                    <Path d={STREETS_PATH} strokeWidth={5} />
                    <Path d={AVENUES_PATH} strokeWidth={11} />
                </G>
                <Path d={RIVER_PATH} fill={palette.water} />
                <Circle cx={200} cy={150} r={36} fill={PIN_COLOR} opacity={0.16} />
                <Path d={PIN_PATH} fill={PIN_COLOR} stroke="#ffffff" strokeWidth={2} />
                <Circle cx={200} cy={123} r={5} fill="#ffffff" />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
});
