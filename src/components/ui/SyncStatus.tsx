import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { SyncState } from '@/outbox/types';
import { spacing } from '@/theme';
import { LinkButton } from './LinkButton';
import { Pill } from './Pill';
import { Text } from './Text';

interface SyncStatusProps {
    state: SyncState;
    /** Why the server refused the write. */
    errorMessage?: string;
    onRetry?: () => void;
    onDiscard?: () => void;
}

const STATE_LABELS: Record<SyncState, string> = {
    pending: 'Waiting to sync',
    failed: 'Not synced',
    synced: 'Synced',
};

/** Renders nothing for `synced`. Keep it mounted, so that it announces that change too. */
export function SyncStatus({
    state,
    errorMessage,
    onRetry,
    onDiscard,
}: SyncStatusProps): ReactElement | null {
    const announcedState = useRef(state);

    useEffect(() => {
        if (announcedState.current !== state) {
            announcedState.current = state;
            AccessibilityInfo.announceForAccessibility(STATE_LABELS[state]);
        }
    }, [state]);

    if (state === 'synced') {
        return null;
    }
    if (state === 'pending') {
        return <Pill tone="warning" icon="time-outline" label={STATE_LABELS.pending} />;
    }
    return (
        <View>
            <View style={styles.actions}>
                <Pill tone="error" icon="alert-circle" label={STATE_LABELS.failed} />
                {onRetry && <LinkButton label="Retry" onPress={onRetry} />}
                {onDiscard && <LinkButton label="Discard" color="error" onPress={onDiscard} />}
            </View>
            {errorMessage ? <Text variant="secondary">{errorMessage}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.md,
    },
});
