import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useHasLargeText, useIsCompactLayout, useTheme } from '@/theme';

interface GradientCardProps {
    children: ReactNode;
}

/** Lays `children` out in a row, or in a column when enlarged text needs the whole width. */
export function GradientCard({ children }: GradientCardProps): ReactElement {
    const { colors } = useTheme();
    const isCompact = useIsCompactLayout();
    const isStacked = useHasLargeText();
    return (
        <LinearGradient
            colors={[colors.soberCardStart, colors.soberCardEnd]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={[styles.card, isCompact && styles.compact, !isStacked && styles.horizontal]}
        >
            {children}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: { gap: 22, padding: 21, borderRadius: radii.hero },
    compact: { gap: spacing.md, padding: spacing.lg },
    horizontal: { flexDirection: 'row', alignItems: 'center' },
});
