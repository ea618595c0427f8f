import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSelectionHandler } from '@/components/ui/useSelectionHandler';
import { sizes, spacing, useTheme } from '@/theme';
import { getCravingLabel, MAXIMUM_CRAVING } from '@/utils/checkIns';

interface CravingFieldProps {
    value: number;
    onChange: (craving: number) => void;
}

const THUMB_SIZE = 28;

export function CravingField({ value, onChange }: CravingFieldProps): ReactElement {
    const { colors, isDark } = useTheme();
    const selectCraving = useSelectionHandler(onChange);
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.row}>
                <Text variant="cardTitle">Cravings</Text>
                <Text variant="secondary">
                    <Text variant="stat">{value}</Text>
                    {` of ${MAXIMUM_CRAVING} · ${getCravingLabel(value)}`}
                </Text>
            </View>
            <Slider
                accessible
                role="slider"
                aria-label="Cravings"
                aria-valuemin={0}
                aria-valuemax={MAXIMUM_CRAVING}
                aria-valuenow={value}
                aria-valuetext={`${value} of ${MAXIMUM_CRAVING}, ${getCravingLabel(value)}`}
                minimumValue={0}
                maximumValue={MAXIMUM_CRAVING}
                step={1}
                value={value}
                tapToSeek
                onValueChange={(craving) => craving !== value && selectCraving(craving)}
                minimumTrackTintColor={colors.buttonFill}
                maximumTrackTintColor={colors.borderColor}
                thumbTintColor={isDark ? colors.onFillText : colors.buttonFill}
                thumbSize={THUMB_SIZE}
                style={styles.slider}
            />
            <View aria-hidden style={styles.row}>
                <Text variant="caption">{getCravingLabel(0)}</Text>
                <Text variant="caption">{getCravingLabel(MAXIMUM_CRAVING)}</Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.md },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    slider: { height: sizes.touchTarget, marginVertical: -spacing.xxs },
});
