import { getMoodColor, MOOD_VALUES } from './moods';
import { darkTheme, lightTheme, type Tone } from './themes';

const MIN_CONTRAST = 4.5;
const TONES: Tone[] = ['accent', 'success', 'warning', 'error', 'notice', 'neutral'];

function readChannel(hexColor: string, index: number): number {
    return parseInt(hexColor.slice(1 + index * 2, 3 + index * 2) || 'ff', 16) / 255;
}

/** WCAG relative luminance of `color` composited over the opaque `backdrop`. */
function getLuminance(color: string, backdrop: string): number {
    const alpha = readChannel(color, 3);
    return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const value =
            readChannel(color, index) * alpha + readChannel(backdrop, index) * (1 - alpha);
        return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);
}

function getContrast(text: string, background: string, backdrop = background): number {
    const luminances = [getLuminance(text, text), getLuminance(background, backdrop)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['dark', darkTheme],
    ['light', lightTheme],
])('contrast of the %s theme', (_name, { colors, foregrounds, tints }) => {
    describe.each(['screenBackground', 'cardBackground', 'elevatedBackground'] as const)(
        'on %s',
        (surface) => {
            it.each(['primary', 'secondary', 'tertiary', ...TONES] as const)('%s text', (name) => {
                expect(getContrast(foregrounds[name], colors[surface])).toBeGreaterThan(
                    MIN_CONTRAST,
                );
            });
        },
    );

    describe.each(['screenBackground', 'cardBackground'] as const)(
        'on tints over %s',
        (surface) => {
            it.each(TONES)('%s text on its own tint', (tone) => {
                expect(
                    getContrast(foregrounds[tone], tints[tone], colors[surface]),
                ).toBeGreaterThan(MIN_CONTRAST);
            });

            it.each(TONES)('secondary text on the %s tint', (tone) => {
                expect(
                    getContrast(foregrounds.secondary, tints[tone], colors[surface]),
                ).toBeGreaterThan(MIN_CONTRAST);
            });
        },
    );

    it.each(['buttonFill', 'badgeFill', 'soberCardStart', 'soberCardEnd'] as const)(
        'onFill text on %s',
        (fill) => {
            expect(getContrast(foregrounds.onFill, colors[fill])).toBeGreaterThan(MIN_CONTRAST);
        },
    );

    it.each(MOOD_VALUES)('facial features on mood %i', (mood) => {
        expect(getContrast(colors.moodFeatures, getMoodColor(mood))).toBeGreaterThan(MIN_CONTRAST);
    });
});
