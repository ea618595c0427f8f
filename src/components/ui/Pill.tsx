import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { iconSizes, radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
    maxFontSizeMultiplier?: number;
    style?: StyleProp<ViewStyle>;
}

export function Pill({
    label,
    tone = 'neutral',
    icon,
    style,
    ...textProps
}: PillProps): ReactElement {
    const { tints } = useTheme();
    return (
        // The outer row keeps the pill at its content's width in both column and row parents.
        <View style={[styles.container, style]}>
            <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
                {icon && <Icon name={icon} size={iconSizes.xs} color={tone} />}
                <Text variant="captionStrong" color={tone} style={styles.label} {...textProps}>
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', flexShrink: 1 },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: spacing.xs,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: radii.card,
    },
    label: { flexShrink: 1 },
});
