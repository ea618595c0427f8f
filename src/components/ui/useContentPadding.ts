import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

/** The page gutter, and room to scroll clear of the raised tab button or the home indicator. */
export function useContentPadding(): ViewStyle {
    const insets = useSafeAreaInsets();
    const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
    return {
        paddingHorizontal: spacing.gutter,
        paddingTop: isInsideTabs ? spacing.xs : spacing.lg,
        paddingBottom: isInsideTabs ? spacing.xxl : insets.bottom + spacing.xl,
    };
}
