import { unwrapResponse } from '@/api/client';
import { getPlanKey, type PlanSectionName, type RecoveryPlan } from '@/query/planQueries';
import { defineOutboxOperation } from '../defineOutboxOperation';
import { defineOverlayRule, overlayEntries, type WithSyncState } from '../overlay';
import type { OutboxEntry, OutboxOperation } from '../types';

export interface PlanSection {
    name: PlanSectionName;
    text: string;
}

const SECTION_NAMES: readonly PlanSectionName[] = ['triggers', 'copingSteps', 'supportContacts'];

export const savePlanSection = defineOutboxOperation<PlanSection, RecoveryPlan>({
    type: 'plan.saveSection',
    getRecordKey: ({ name }) => `plan:${name}`,
    send: ({ name, text }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/me/plan/{section}', {
                params: { path: { section: name } },
                body: { text, updatedAt },
            }),
        ),
    getQueryKeys: (_section, userId) => [getPlanKey(userId)],
    // Sections are sent concurrently, so the other sections of storedPlan can be out of date.
    updateCache: (storedPlan, { name }, { queryClient, userId }) =>
        queryClient.setQueryData<RecoveryPlan>(getPlanKey(userId), (plan = storedPlan) => ({
            ...plan,
            [name]: storedPlan[name],
            updatedAt: storedPlan.updatedAt,
        })),
});

export const planOperations: OutboxOperation[] = [savePlanSection];

const getSectionName = ({ name }: PlanSection): string => name;

const OVERLAY_RULES = [
    defineOverlayRule<PlanSection, PlanSection>(
        savePlanSection,
        getSectionName,
        (_current, { payload }) => payload,
    ),
];

/** The sections of `plan` with the unsent writes applied. Until `plan` loads, only those writes. */
export function overlayPlanSections(
    plan: RecoveryPlan | undefined,
    entries: readonly OutboxEntry[],
): WithSyncState<PlanSection>[] {
    const sections = plan ? SECTION_NAMES.map((name) => ({ name, text: plan[name] })) : [];
    return overlayEntries(sections, entries, getSectionName, OVERLAY_RULES);
}
