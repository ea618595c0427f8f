import type { ComponentProps, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { WithSyncState } from '@/outbox/overlay';
import { FailedWriteStatus } from './FailedWriteStatus';

interface RecordSyncStatusProps extends Omit<ComponentProps<typeof FailedWriteStatus>, 'entry'> {
    record: WithSyncState<object>;
    style?: StyleProp<ViewStyle>;
}

/** The pending or failed state of an overlaid record. It holds controls, so keep it outside one. */
export function RecordSyncStatus({
    record,
    style,
    ...failureProps
}: RecordSyncStatusProps): ReactElement | null {
    const { syncState, failedEntry } = record;
    useAnnouncement(failedEntry && 'Not synced');
    if (syncState === 'synced') {
        return null;
    }
    return (
        <View style={style}>
            {failedEntry ? (
                <FailedWriteStatus key={failedEntry.id} entry={failedEntry} {...failureProps} />
            ) : (
                <SyncStatus state={syncState} />
            )}
        </View>
    );
}
