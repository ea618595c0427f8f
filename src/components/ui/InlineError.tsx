import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface InlineErrorProps {
    message: string;
    onRetry?: () => void;
    isRetrying?: boolean;
}

export function InlineError({ message, onRetry, isRetrying }: InlineErrorProps): ReactElement {
    useAnnouncement(message);
    return (
        <View role="alert">
            <Banner
                tone="error"
                icon="alert-circle"
                title={message}
                action={onRetry && { label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
            />
        </View>
    );
}
