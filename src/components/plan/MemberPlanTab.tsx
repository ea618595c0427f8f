import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { usePlan } from '@/hooks/queries/usePlan';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/utils/dateFormat';
import { PlanSectionCard } from './PlanSectionCard';

interface MemberPlanTabProps {
    memberId: string;
}

export function MemberPlanTab({ memberId }: MemberPlanTabProps): ReactElement {
    const { query, sections } = usePlan(memberId);
    const now = useNow();
    return (
        <QueryContent query={query} isFullScreen subject="the plan" skeleton={<SkeletonCards />}>
            {({ updatedAt }) =>
                updatedAt === null ? (
                    <EmptyState
                        isCompact
                        icon="map-outline"
                        title="No plan yet."
                        message="Members write their own plan. You could start it together."
                    />
                ) : (
                    <>
                        {sections.map((section) => (
                            <PlanSectionCard key={section.name} section={section} />
                        ))}
                        <Footnote
                            icon="time-outline"
                            text={`Last changed by the member: ${formatDateTime(updatedAt, now)}`}
                        />
                    </>
                )
            }
        </QueryContent>
    );
}
