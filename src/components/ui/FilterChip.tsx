import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSelectionHandler } from './useSelectionHandler';

interface FilterChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactElement {
    const styles = useStyles();
    const selectChip = useSelectionHandler<void>(onPress);
    return (
        <Touchable
            role="checkbox"
            label={label}
            aria-checked={isSelected}
            onPress={() => selectChip()}
            style={styles.target}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                <Text
                    variant="secondaryStrong"
                    color={isSelected ? 'accent' : 'secondary'}
                    align="center"
                    numberOfLines={1}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    target: { justifyContent: 'center', maxWidth: 280 },
    chip: {
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: sizes.border,
        borderColor: colors.borderColor,
    },
    selected: { borderColor: colors.accentColor, backgroundColor: tints.accent },
}));
