import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface LoadFailureProps {
    message: string;
    onRetry: () => void;
    isRetrying: boolean;
}

/** Takes the place of `InlineError` on a screen that has no content to show below it. */
export function LoadFailure({ message, onRetry, isRetrying }: LoadFailureProps): ReactElement {
    useAnnouncement(message);
    return (
        <View role="alert" style={styles.failure}>
            <EmptyState
                icon="alert-circle-outline"
                tone="neutral"
                title={message}
                message="Please try again in a moment."
                action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { flexGrow: 1 },
});
