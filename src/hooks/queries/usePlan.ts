import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { overlayPlanSections, type PlanSection } from '@/outbox/operations/plan';
import type { WithSyncState } from '@/outbox/overlay';
import { getPlanOptions, type RecoveryPlan } from '@/query/planQueries';
import { useOutboxEntries } from '../useOutbox';
import { useUserSession } from '../useUserSession';

interface Plan {
    query: UseQueryResult<RecoveryPlan>;
    /** A section is absent until its text is known, so it cannot be mistaken for an empty one. */
    sections: WithSyncState<PlanSection>[];
}

/** The plan of `memberId`, or the signed-in member's own with its unsent changes. */
export function usePlan(memberId?: string): Plan {
    const { api, userId } = useUserSession();
    const query = useQuery(getPlanOptions(api, memberId ?? userId));
    const entries = useOutboxEntries();
    return { query, sections: overlayPlanSections(query.data, memberId ? [] : entries) };
}
