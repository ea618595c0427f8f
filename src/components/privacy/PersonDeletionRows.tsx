import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import type { DeletionAction } from '@/hooks/mutations/useDeletionAction';
import { useDeletionRequests } from '@/hooks/queries/useDeletionRequests';
import { getListItems } from '@/query/pagedList';
import { DeletionActionDialog } from './DeletionActionDialog';
import { DeletionStatusRow } from './DeletionStatusRow';

interface PersonDeletionRowsProps {
    userId: string;
    isDeactivated: boolean;
}

/** Rows for a `RowGroup`. There are none for an active person without a request. */
export function PersonDeletionRows({
    userId,
    isDeactivated,
}: PersonDeletionRowsProps): ReactElement {
    const [listedRequest] = getListItems(useDeletionRequests(userId).data);
    const [action, setAction] = useState<DeletionAction | null>(null);
    // Reactivation withdraws an administrator's request before this query has refetched.
    const request = listedRequest?.isOpenedByAdmin && !isDeactivated ? undefined : listedRequest;
    return (
        <>
            {request && <DeletionStatusRow request={request} />}
            {request?.isOpenedByAdmin === true && (
                <Row
                    icon="arrow-undo-outline"
                    title="Cancel deletion"
                    hasChevron={false}
                    onPress={() => setAction({ type: 'withdraw', requestId: request.id })}
                />
            )}
            {request?.isOpenedByAdmin === false && (
                <Row
                    icon="trash-outline"
                    title="Delete now"
                    isDestructive
                    onPress={() => setAction({ type: 'complete', requestId: request.id })}
                />
            )}
            {!request && isDeactivated && (
                <Row
                    icon="trash-outline"
                    title="Delete their data"
                    isDestructive
                    onPress={() => setAction({ type: 'open', userId })}
                />
            )}
            {action && <DeletionActionDialog action={action} onClose={() => setAction(null)} />}
        </>
    );
}
