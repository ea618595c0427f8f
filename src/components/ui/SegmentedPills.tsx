import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, fontScaleLimits, radii, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSelectionHandler } from './useSelectionHandler';

interface SegmentedPillsProps<Value> {
    /** The accessible name of the whole control. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedPills<Value extends string | number>({
    label,
    options,
    value,
    onChange,
}: SegmentedPillsProps<Value>): ReactElement {
    const styles = useStyles();
    const selectValue = useSelectionHandler(onChange);
    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        aria-selected={isSelected}
                        onPress={() => selectValue(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.pill, isSelected && styles.selected]}>
                            <Text
                                variant="secondaryStrong"
                                color={isSelected ? 'onFill' : 'secondary'}
                                align="center"
                                maxFontSizeMultiplier={fontScaleLimits.display}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: radii.hero,
        backgroundColor: colors.elevatedBackground,
    },
    segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
    pill: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radii.hero,
    },
    selected: { backgroundColor: colors.buttonFill },
}));
