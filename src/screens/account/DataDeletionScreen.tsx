import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { DeletionRequestForm } from '@/components/privacy/DeletionRequestForm';
import { PendingDeletion } from '@/components/privacy/PendingDeletion';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useOwnDeletion } from '@/hooks/queries/useOwnDeletion';

const TITLE = 'Data deletion';

export function DataDeletionScreen(): ReactElement {
    const query = useOwnDeletion();
    if (query.data === undefined) {
        return (
            <StackFrame title={TITLE}>
                <ScrollContent>
                    <QueryContent
                        query={query}
                        subject="this page"
                        skeleton={<SkeletonCards count={2} />}
                    >
                        {() => null}
                    </QueryContent>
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
