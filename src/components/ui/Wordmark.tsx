import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fontScaleLimits, useIsCompactLayout } from '@/theme';
import { Text } from './Text';

interface WordmarkProps {
    isLarge?: boolean;
}

export function Wordmark({ isLarge = false }: WordmarkProps): ReactElement {
    const isCompact = useIsCompactLayout();
    const textProps = {
        variant: isCompact && !isLarge ? 'heading' : 'title',
        maxFontSizeMultiplier: fontScaleLimits.bar,
        adjustsFontSizeToFit: true,
        style: isLarge && styles.large,
    } as const;
    return (
        <Text {...textProps} role="heading" aria-level={1} numberOfLines={1}>
            Hand
            <Text {...textProps} color="accent">
                rail
            </Text>
        </Text>
    );
}

const styles = StyleSheet.create({
    large: { fontSize: 30, lineHeight: 38 },
});
