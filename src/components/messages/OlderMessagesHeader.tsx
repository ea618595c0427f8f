import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import type { OlderMessages } from '@/hooks/queries/useMessages';
import { sizes, spacing, useTheme } from '@/theme';

interface OlderMessagesHeaderProps {
    older: OlderMessages;
}

/** Keeps one height while pages remain, so that the messages below it do not move. */
export function OlderMessagesHeader({ older }: OlderMessagesHeaderProps): ReactElement {
    const { colors } = useTheme();
    if (!older.hasMore) {
        return <View style={styles.start} />;
    }
    return (
        <View style={styles.header}>
            {older.isLoading ? (
                <ActivityIndicator
                    aria-label="Loading earlier messages"
                    color={colors.tertiaryText}
                />
            ) : (
                <LinkButton
                    label={
                        older.isError
                            ? 'Earlier messages didn’t load. Retry'
                            : 'Show earlier messages'
                    }
                    color={older.isError ? 'error' : 'accent'}
                    onPress={older.load}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    start: { height: spacing.sm },
    header: { minHeight: sizes.row, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
