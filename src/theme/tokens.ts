import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { control: 10, card: 16, hero: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 48, row: 52, header: 56, border: 1 };

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 28 };

/** In milliseconds. */
export const durations = { short: 150, medium: 240, long: 700 };

/**
 * Values for `maxFontSizeMultiplier`. Bars have a fixed height, so their text grows less. Headings
 * and figures stop at about 36 points, where a long word still fits a narrow phone. Segments take
 * `display` too, which keeps three on one line.
 */
export const fontScaleLimits = { content: 2, heading: 1.8, display: 1.5, bar: 1.2 };

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
    counter: { fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -1, ...tabular },
    title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.5 },
    stat: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3, ...tabular },
    heading: { fontSize: 19, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
    header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
    cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
    bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
    link: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
    secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
    captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    overline: {
        fontSize: 12,
        lineHeight: 16,
        fontWeight: '600',
        letterSpacing: 0.7,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
