import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { EmptyState } from './EmptyState';

interface CrashNoticeProps {
    onRetry: () => void;
}

/** Depends on no provider, because a provider can be the component that threw. */
export function CrashNotice({ onRetry }: CrashNoticeProps): ReactElement {
    const styles = useStyles();
    return (
        <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
            <EmptyState
                icon="construct-outline"
                title="Something went wrong"
                message="Everything you saved is safe. Try again, or close and reopen Handrail."
                action={{ label: 'Try again', onPress: onRetry }}
            />
        </ScrollView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    content: { flexGrow: 1, paddingVertical: spacing.xxl },
}));
