import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { JournalKind, JournalRecord } from '@/api/journal';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import { useOutbox } from '@/hooks/useOutbox';
import { saveJournalRecord } from '@/outbox/operations/journal';
import type { WithSyncState } from '@/outbox/overlay';
import { useServices } from '@/services/ServicesContext';

interface JournalSyncStatusProps {
    kind: JournalKind;
    record: WithSyncState<JournalRecord>;
    style?: StyleProp<ViewStyle>;
}

export function JournalSyncStatus({ kind, record, style }: JournalSyncStatusProps): ReactElement {
    const outbox = useOutbox();
    const { cipher } = useServices();

    function saveCopy(): Promise<void> {
        const { text, createdAt } = record;
        return outbox.enqueue(saveJournalRecord, {
            kind,
            id: cipher.createUuid(),
            text,
            createdAt,
        });
    }

    return <RecordSyncStatus record={record} onSaveCopy={saveCopy} style={style} />;
}
