import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectionHandler } from '@/components/ui/useSelectionHandler';
import {
    createThemedStyles,
    fontScaleLimits,
    getMoodLabel,
    MOOD_VALUES,
    radii,
    spacing,
    useIsCompactLayout,
    useIsMinimalLayout,
} from '@/theme';

interface MoodFieldProps {
    label: string;
    value: number | null;
    onChange: (mood: number) => void;
    error?: string;
}

const ROW_LABEL_VARIANTS = { selected: 'captionStrong', unselected: 'caption' } as const;
const LIST_LABEL_VARIANTS = { selected: 'bodyStrong', unselected: 'body' } as const;

export function MoodField({ label, value, onChange, error }: MoodFieldProps): ReactElement {
    const styles = useStyles();
    const selectMood = useSelectionHandler(onChange);
    // Five labels across cannot grow, so very large text gets one line for each mood.
    const isList = useIsMinimalLayout();
    const faceSize = useIsCompactLayout() ? 42 : 48;
    const labelVariants = isList ? LIST_LABEL_VARIANTS : ROW_LABEL_VARIANTS;
    return (
        <Card>
            <Text variant="cardTitle" role="heading">
                {label}
            </Text>
            <View
                role="radiogroup"
                aria-label={label}
                style={[styles.options, !isList && styles.horizontal]}
            >
                {MOOD_VALUES.map((mood) => {
                    const isSelected = mood === value;
                    return (
                        <Touchable
                            key={mood}
                            role="radio"
                            label={getMoodLabel(mood)}
                            aria-checked={isSelected}
                            onPress={() => selectMood(mood)}
                            style={isList ? styles.listOption : styles.option}
                        >
                            <View
                                style={[
                                    styles.ring,
                                    isSelected ? styles.selected : value !== null && styles.dimmed,
                                ]}
                            >
                                <MoodFace mood={mood} size={faceSize} />
                            </View>
                            <Text
                                variant={labelVariants[isSelected ? 'selected' : 'unselected']}
                                color={isSelected ? 'primary' : 'secondary'}
                                align="center"
                                maxFontSizeMultiplier={
                                    isList ? fontScaleLimits.content : fontScaleLimits.bar
                                }
                            >
                                {getMoodLabel(mood)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            {error ? <FieldError message={error} /> : null}
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    options: { marginHorizontal: -spacing.xs },
    horizontal: { flexDirection: 'row' },
    listOption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    option: { flex: 1, alignItems: 'center', gap: spacing.xs },
    ring: {
        padding: spacing.xxs,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    selected: { borderColor: colors.accentColor },
    dimmed: { opacity: 0.55 },
}));
