import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { useOutbox } from '@/hooks/useOutbox';
import type { OutboxEntry } from '@/outbox/types';
import { getErrorMessage, getProblemMessage, type ErrorMessages } from '@/utils/errorMessages';

interface FailedWriteStatusProps {
    entry: OutboxEntry;
    errorMessages?: ErrorMessages;
    /** Queues the record's text under a new id. Retry calls it when the record was deleted. */
    onSaveCopy?: () => Promise<void>;
}

const DELETION_MESSAGES: ErrorMessages = {
    record_deleted: 'This was deleted on another phone. Retry saves it again as a new one.',
};

/** Retry and Discard apply to every refused write of `entry`'s record. */
export function FailedWriteStatus({
    entry,
    errorMessages,
    onSaveCopy,
}: FailedWriteStatusProps): ReactElement {
    const outbox = useOutbox();

    async function updateFailedEntries(
        updateEntry: (entryId: string) => Promise<void>,
    ): Promise<void> {
        for (const { id, recordKey, syncState } of outbox.getEntries()) {
            if (recordKey === entry.recordKey && syncState === 'failed') {
                await updateEntry(id);
            }
        }
    }

    const retry = useMutation({
        async mutationFn() {
            if (onSaveCopy && entry.failure?.code === 'record_deleted') {
                await onSaveCopy();
                await updateFailedEntries(outbox.discard);
            } else {
                await updateFailedEntries(outbox.retry);
            }
        },
    });
    const refusalMessage = entry.failure
        ? getProblemMessage(entry.failure, { ...DELETION_MESSAGES, ...errorMessages })
        : undefined;

    return (
        <ConfirmedAction
            title="Discard this change?"
            message="It’s saved only on this phone, so it will be lost."
            confirmLabel="Discard change"
            onConfirm={() => updateFailedEntries(outbox.discard)}
        >
            {(openDialog) => (
                <SyncStatus
                    state="failed"
                    errorMessage={retry.error ? getErrorMessage(retry.error) : refusalMessage}
                    onRetry={retry.isPending ? undefined : () => retry.mutate()}
                    onDiscard={openDialog}
                />
            )}
        </ConfirmedAction>
    );
}
