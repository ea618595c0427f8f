import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fontScaleLimits, sizes, spacing, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
    /** The placeholder and the accessible name. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    autoFocus?: boolean;
}

export function SearchField({
    label,
    value,
    onChangeText,
    autoFocus,
}: SearchFieldProps): ReactElement {
    const fieldStyles = useFieldStyles();
    const { colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
            <Icon name="search" color="tertiary" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.tertiaryText}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={fontScaleLimits.content}
                style={[fieldStyles.input, styles.input]}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color="tertiary"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
    input: { paddingLeft: spacing.sm },
});
