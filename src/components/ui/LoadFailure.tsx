import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '@/theme';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface LoadFailureProps {
    message: string;
    onRetry: () => void;
    isRetrying: boolean;
}

/** Takes the place of `InlineError` on a screen that has no content to show below it. */
export function LoadFailure({ message, onRetry, isRetrying }: LoadFailureProps): ReactElement {
    // The full form would push Retry out of view on a small phone.
    const isCompact = useIsCompactLayout();
    useAnnouncement(message);
    return (
        <View role="alert" style={styles.failure}>
            <EmptyState
                icon="alert-circle-outline"
                tone="neutral"
                title={message}
                message={isCompact ? undefined : 'Please try again in a moment.'}
                isCompact={isCompact}
                action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { flexGrow: 1, justifyContent: 'center' },
});
