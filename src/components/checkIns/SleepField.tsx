import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSelectionHandler } from '@/components/ui/useSelectionHandler';
import { spacing } from '@/theme';
import { MAXIMUM_SLEEP_HOURS } from '@/utils/checkIns';
import { formatCount } from '@/utils/text';

interface SleepFieldProps {
    hint: string;
    value: number;
    onChange: (sleepHours: number) => void;
}

const STEP_HOURS = 0.5;

function describeSleep(sleepHours: number): string {
    return `${formatCount(sleepHours, 'hour')} of sleep`;
}

export function SleepField({ hint, value, onChange }: SleepFieldProps): ReactElement {
    const selectHours = useSelectionHandler((sleepHours: number) => {
        onChange(sleepHours);
        AccessibilityInfo.announceForAccessibility(describeSleep(sleepHours));
    });
    return (
        <Card style={styles.card}>
            <View accessible>
                <Text variant="cardTitle">Sleep</Text>
                <Text variant="secondary">{hint}</Text>
            </View>
            <View style={styles.stepper}>
                <IconButton
                    icon="remove"
                    label="Less sleep"
                    variant="tinted"
                    isDisabled={value <= 0}
                    onPress={() => selectHours(value - STEP_HOURS)}
                />
                <Text variant="stat" align="center" style={styles.value}>
                    {`${value} h`}
                </Text>
                <IconButton
                    icon="add"
                    label="More sleep"
                    variant="tinted"
                    isDisabled={value >= MAXIMUM_SLEEP_HOURS}
                    onPress={() => selectHours(value + STEP_HOURS)}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 0,
    },
    stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    // Wide enough for "10.5 h", so that the buttons stay under the thumb between steps.
    value: { minWidth: 76 },
});
