import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { getCravingLabel, MAXIMUM_CRAVING } from '@/utils/checkIns';
import { CravingSlider } from './CravingSlider';

interface CravingFieldProps {
    value: number;
    onChange: (craving: number) => void;
}

export function CravingField({ value, onChange }: CravingFieldProps): ReactElement {
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.row}>
                <Text variant="cardTitle">Cravings</Text>
                <Text variant="secondary">
                    <Text variant="stat">{value}</Text>
                    {` of ${MAXIMUM_CRAVING} · ${getCravingLabel(value)}`}
                </Text>
            </View>
            <CravingSlider value={value} onValueChange={onChange} />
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
});
