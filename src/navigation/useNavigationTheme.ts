import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '@/theme';

export function useNavigationTheme(): Theme {
    const { colors, isDark } = useTheme();
    return useMemo(
        () => ({
            dark: isDark,
            fonts: DefaultTheme.fonts,
            colors: {
                primary: colors.accentColor,
                background: colors.screenBackground,
                card: colors.screenBackground,
                text: colors.primaryText,
                border: colors.borderColor,
                notification: colors.badgeFill,
            },
        }),
        [colors, isDark],
    );
}
