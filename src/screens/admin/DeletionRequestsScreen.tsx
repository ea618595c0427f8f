import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { StackFrame } from '@/components/layout/StackFrame';
import { DeletionActionDialog } from '@/components/privacy/DeletionActionDialog';
import { DeletionRequestCard } from '@/components/privacy/DeletionRequestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useDeletionRequests } from '@/hooks/queries/useDeletionRequests';
import { getListItems } from '@/query/pagedList';

export function DeletionRequestsScreen(): ReactElement {
    const query = useDeletionRequests();
    const requests = getListItems(query.data);
    const [selectedRequest, setSelectedRequest] = useState<Schemas['DeletionRequest'] | null>(null);
    return (
        <StackFrame title="Deletion requests">
            <PagedList
                query={query}
                subject="the deletion requests"
                layout="cards"
                items={requests}
                getKey={({ id }) => id}
                renderItem={(request) => (
                    <DeletionRequestCard
                        request={request}
                        onActionPress={() => setSelectedRequest(request)}
                    />
                )}
                skeleton={<SkeletonCards count={2} />}
                footer={
                    requests.length > 0 && (
                        <Footnote
                            icon="information-circle-outline"
                            text="Each request completes by itself on its due date."
                        />
                    )
                }
                empty={
                    <EmptyState
                        icon="trash"
                        title="No deletion requests."
                        message="People can ask from their Account. To delete a deactivated person’s data, open them in People."
                    />
                }
            />
            {selectedRequest && (
                <DeletionActionDialog
                    action={{
                        type: selectedRequest.isOpenedByAdmin ? 'withdraw' : 'complete',
                        requestId: selectedRequest.id,
                    }}
                    displayName={selectedRequest.displayName}
                    onClose={() => setSelectedRequest(null)}
                />
            )}
        </StackFrame>
    );
}
