import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontScaleLimits, typography, useTheme } from '@/theme';
import { countCodePoints } from '@/utils/text';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'secureTextEntry'> {
    label: string;
    value: string;
    hint?: string;
    error?: string;
    isPassword?: boolean;
    /** In code points. It drives the counter and never truncates, so pasted text is kept. */
    characterLimit?: number;
    ref?: Ref<TextInput>;
}

/** A single-line field shows its counter from this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.8;

export function TextField({
    label,
    value,
    hint,
    error,
    isPassword = false,
    characterLimit,
    multiline,
    onFocus,
    onBlur,
    style,
    ...inputProps
}: TextFieldProps): ReactElement {
    const fieldStyles = useFieldStyles();
    const { colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const count = countCodePoints(value);
    const hasCounter =
        characterLimit !== undefined && (multiline || count >= characterLimit * COUNTER_THRESHOLD);

    return (
        <FieldFrame
            label={label}
            hint={hint}
            error={error}
            counter={hasCounter && <CharacterCounter count={count} limit={characterLimit} />}
        >
            <View
                style={[
                    fieldStyles.box,
                    isFocused && fieldStyles.focused,
                    Boolean(error) && fieldStyles.invalid,
                ]}
            >
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    autoCapitalize={isPassword ? 'none' : undefined}
                    autoCorrect={isPassword ? false : undefined}
                    {...inputProps}
                    value={value}
                    multiline={multiline}
                    secureTextEntry={isPassword && !isRevealed}
                    placeholderTextColor={colors.tertiaryText}
                    maxFontSizeMultiplier={fontScaleLimits.content}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[fieldStyles.input, multiline && styles.multiline, style]}
                />
                {isPassword && (
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
                        color="tertiary"
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 110, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
