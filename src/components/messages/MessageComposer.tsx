import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useFieldStyles } from '@/components/ui/useFieldStyles';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { fontScaleLimits, radii, sizes, spacing, typography, useTheme } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { TEXT_LIMITS } from '@/utils/limits';
import { countCodePoints } from '@/utils/text';

interface MessageComposerProps {
    memberId: string;
    /** The input's name and placeholder. */
    label: string;
}

const COUNTER_THRESHOLD = TEXT_LIMITS.message - 400;
const MAXIMUM_HEIGHT_RATIO = 0.18;
const VERTICAL_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

export function MessageComposer({ memberId, label }: MessageComposerProps): ReactElement {
    const fieldStyles = useFieldStyles();
    const { colors, isDark } = useTheme();
    const { height: windowHeight } = useWindowDimensions();
    const { text, canSend, error, changeText, send } = useMessageDraft(memberId);
    const [isFocused, setIsFocused] = useState(false);
    const characterCount = countCodePoints(text.trim());
    const isTooLong = characterCount > TEXT_LIMITS.message;

    return (
        <View style={styles.composer}>
            {error !== null && (
                <InlineError message={getErrorMessage(error)} onRetry={() => void send()} />
            )}
            {characterCount >= COUNTER_THRESHOLD && (
                <View style={styles.counter}>
                    <Text variant="caption" color="error" style={styles.warning}>
                        {isTooLong ? 'Too long for one message' : ''}
                    </Text>
                    <CharacterCounter count={characterCount} limit={TEXT_LIMITS.message} />
                </View>
            )}
            <View style={styles.row}>
                <View
                    style={[
                        fieldStyles.box,
                        styles.box,
                        isFocused && fieldStyles.focused,
                        isTooLong && fieldStyles.invalid,
                        { maxHeight: windowHeight * MAXIMUM_HEIGHT_RATIO },
                    ]}
                >
                    {/* This copy of the text sizes the box, which therefore also shrinks when the text is cleared from code. */}
                    <Text aria-hidden style={[styles.text, styles.sizer]}>
                        {text === '' ? label : `${text}\u200b`}
                    </Text>
                    <TextInput
                        aria-label={label}
                        placeholder={label}
                        placeholderTextColor={colors.tertiaryText}
                        keyboardAppearance={isDark ? 'dark' : 'light'}
                        maxFontSizeMultiplier={fontScaleLimits.content}
                        multiline
                        value={text}
                        onChangeText={changeText}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                        textAlignVertical="top"
                        style={[fieldStyles.input, styles.text, StyleSheet.absoluteFill]}
                    />
                </View>
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="filled"
                    isDisabled={!canSend}
                    onPress={() => void send()}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
    counter: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.xs,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    warning: { flexGrow: 1, flexShrink: 1 },
    box: { flex: 1, minHeight: sizes.touchTarget, borderRadius: radii.hero, overflow: 'hidden' },
    sizer: { flex: 1, opacity: 0 },
    text: {
        paddingHorizontal: spacing.lg,
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING,
        lineHeight: typography.body.lineHeight,
    },
});
