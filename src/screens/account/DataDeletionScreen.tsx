import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { DeletionRequestForm } from '@/components/privacy/DeletionRequestForm';
import { PendingDeletion } from '@/components/privacy/PendingDeletion';
import { QueryError } from '@/components/ui/QueryError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useOwnDeletion } from '@/hooks/queries/useOwnDeletion';

const TITLE = 'Data deletion';
const SUBJECT = 'your deletion status';

export function DataDeletionScreen(): ReactElement {
    const query = useOwnDeletion();
    if (query.data === undefined) {
        return (
            <StackFrame title={TITLE}>
                <ScrollContent>
                    <QueryError isFullScreen query={query} subject={SUBJECT} />
                    <QueryFallback
                        isError={query.isError}
                        subject={SUBJECT}
                        skeleton={<SkeletonCards count={2} />}
                    />
                </ScrollContent>
            </StackFrame>
        );
    }
    const { request } = query.data;
    return request ? (
        <PendingDeletion title={TITLE} request={request} />
    ) : (
        <DeletionRequestForm title={TITLE} />
    );
}
