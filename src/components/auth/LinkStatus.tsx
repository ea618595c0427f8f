import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getLinkProblem } from '@/components/account/linkProblems';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';

interface LinkStatusProps {
    title: string;
    subject: string;
    query: UseQueryResult;
    /** What to do about a link that is unusable. */
    action: { label: string; onPress: () => void };
}

/** The screen of an invite or reset link while it loads, and when it cannot be used. */
export function LinkStatus({ title, subject, query, action }: LinkStatusProps): ReactElement {
    const problem = getLinkProblem(query.error);
    return (
        <StackFrame title={title}>
            <ScrollContent>
                {problem ? (
                    <EmptyState {...problem} action={action} />
                ) : (
                    <QueryContent
                        isFullScreen
                        query={query}
                        subject={subject}
                        skeleton={<SkeletonCards />}
                    >
                        {() => null}
                    </QueryContent>
                )}
            </ScrollContent>
        </StackFrame>
    );
}
