import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineError } from '@/components/ui/InlineError';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToast } from '@/components/ui/useToast';
import { useOwnDeletionActions } from '@/hooks/mutations/useOwnDeletionActions';
import { useDeletionSchedule } from '@/hooks/useDeletionSchedule';
import { getErrorMessage } from '@/utils/errorMessages';
import { DeletionSummary } from './DeletionSummary';

interface PendingDeletionProps {
    title: string;
    request: Schemas['DeletionRequest'];
}

export function PendingDeletion({ title, request }: PendingDeletionProps): ReactElement {
    const { dueDate, isDue } = useDeletionSchedule(request);
    const { cancelDeletion } = useOwnDeletionActions();
    const showToast = useToast();
    const cancellation = useMutation({
        mutationFn: cancelDeletion,
        onSuccess: () => showToast('Deletion cancelled'),
    });
    const status = isDue
        ? 'Your data is due to be deleted now'
        : `Your data will be deleted on ${dueDate}`;
    useAnnouncement(status);

    const footer = (
        <>
            {cancellation.error && <InlineError message={getErrorMessage(cancellation.error)} />}
            <Button
                label="Cancel deletion"
                isLoading={cancellation.isPending}
                onPress={() => cancellation.mutate()}
            />
        </>
    );
    return (
        <FormFrame title={title} footer={footer}>
            <EmptyState
                icon="time-outline"
                tone="warning"
                title={status}
                message="An administrator can complete it sooner. Until it’s done, you can keep using Handrail, and you can cancel."
            />
            <DeletionSummary />
        </FormFrame>
    );
}
