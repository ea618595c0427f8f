export { createThemedStyles } from './createThemedStyles';
export { getMoodColor, getMoodLabel, MOOD_VALUES, roundMood, type MoodValue } from './moods';
export type { ForegroundColor, Tone } from './themes';
export {
    durations,
    fontScaleLimits,
    iconSizes,
    radii,
    sizes,
    spacing,
    typography,
    type TextVariant,
} from './tokens';
export { useHasLargeText } from './useHasLargeText';
export { useIsCompactLayout } from './useIsCompactLayout';
export { useIsMinimalLayout } from './useIsMinimalLayout';
export { useTheme } from './useTheme';
