import { darkColors, lightColors, type ThemeColors } from './colors';

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'notice' | 'neutral';

export type ForegroundColor = Tone | 'primary' | 'secondary' | 'tertiary' | 'onFill';

export interface Theme {
    isDark: boolean;
    colors: ThemeColors;
    /** Text and icon colours, by the name that `Text` and `Icon` take as `color`. */
    foregrounds: Record<ForegroundColor, string>;
    /** Each tone at 14% opacity, as the background for text of that tone. */
    tints: Record<Tone, string>;
}

const TINT_ALPHA_HEX = '24';

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
    return {
        isDark,
        colors,
        foregrounds: {
            primary: colors.primaryText,
            secondary: colors.secondaryText,
            tertiary: colors.tertiaryText,
            onFill: colors.onFillText,
            accent: colors.accentColor,
            success: colors.successColor,
            warning: colors.warningColor,
            error: colors.errorColor,
            notice: colors.noticeColor,
            neutral: colors.secondaryText,
        },
        tints: {
            accent: colors.accentColor + TINT_ALPHA_HEX,
            success: colors.successColor + TINT_ALPHA_HEX,
            warning: colors.warningColor + TINT_ALPHA_HEX,
            error: colors.errorColor + TINT_ALPHA_HEX,
            notice: colors.noticeColor + TINT_ALPHA_HEX,
            neutral: colors.secondaryText + TINT_ALPHA_HEX,
        },
    };
}

export const darkTheme = createTheme(darkColors, true);
export const lightTheme = createTheme(lightColors, false);
