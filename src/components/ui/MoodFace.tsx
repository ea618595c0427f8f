import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getMoodColor, roundMood, useTheme, type MoodValue } from '@/theme';

interface MoodFaceProps {
    /** `null` draws the dashed outline of a day without a check-in. */
    mood: number | null;
    size?: number;
    /** Draws the dashed outline in the accent colour, to mark today. */
    isHighlighted?: boolean;
}

const MOUTH_PATHS: Record<MoodValue, string> = {
    1: 'M13 29q7-9 14 0',
    2: 'M14 27.5q6-4.5 12 0',
    3: 'M14 26h12',
    4: 'M13.5 24.5q6.5 6 13 0',
    5: 'M12.5 23h15a7.5 7.5 0 0 1-15 0z',
};

/** Hidden from screen readers: put `getMoodLabel(mood)` in the enclosing element's label. */
export function MoodFace({ mood, size = 38, isHighlighted = false }: MoodFaceProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 40 40">
                {mood === null ? (
                    <Circle
                        cx={20}
                        cy={20}
                        r={19}
                        fill="none"
                        stroke={isHighlighted ? colors.accentColor : colors.tertiaryText}
                        strokeWidth={1.3}
                        strokeDasharray="3.5 2.47"
                    />
                ) : (
                    <>
                        <Circle cx={20} cy={20} r={20} fill={getMoodColor(mood)} />
                        <Circle cx={14} cy={16} r={2.1} fill={colors.moodFeatures} />
                        <Circle cx={26} cy={16} r={2.1} fill={colors.moodFeatures} />
                        <Path
                            d={MOUTH_PATHS[roundMood(mood)]}
                            fill={roundMood(mood) === 5 ? colors.moodFeatures : 'none'}
                            stroke={colors.moodFeatures}
                            strokeWidth={2.2}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        />
                    </>
                )}
            </Svg>
        </View>
    );
}
