import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { PlanSectionForm } from '@/components/plan/PlanSectionForm';
import { QueryError } from '@/components/ui/QueryError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePlan } from '@/hooks/queries/usePlan';
import type { StackScreenProps } from '@/navigation/types';

export function PlanSectionFormScreen({
    route,
}: StackScreenProps<'PlanSectionForm'>): ReactElement {
    const { query, sections } = usePlan();
    const section = sections.find(({ name }) => name === route.params.sectionName);
    if (section) {
        return (
            <PlanSectionForm
                section={section}
                previousUpdatedAt={query.data?.updatedAt ?? undefined}
            />
        );
    }
    // An empty form would overwrite the text that has not loaded.
    return (
        <StackFrame title="Recovery plan" dismissal="close">
            <ScrollContent>
                <QueryError isFullScreen query={query} subject="your plan" />
                <QueryFallback isError={query.isError} subject="your plan" />
            </ScrollContent>
        </StackFrame>
    );
}
