import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { PlanSectionCard } from '@/components/plan/PlanSectionCard';
import { Banner } from '@/components/ui/Banner';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { usePlan } from '@/hooks/queries/usePlan';
import type { StackScreenProps } from '@/navigation/types';

export function PlanScreen({ navigation }: StackScreenProps<'Plan'>): ReactElement {
    const { query, sections } = usePlan();
    return (
        <StackFrame title="Recovery plan">
            <ScrollContent onRefresh={query.refetch}>
                <Banner
                    icon="eye-outline"
                    tone="accent"
                    title="Your care team can read your plan."
                />
                <QueryContent
                    isFullScreen
                    query={query}
                    subject="your plan"
                    skeleton={<SkeletonCards />}
                >
                    {() =>
                        sections.map((section) => (
                            <PlanSectionCard
                                key={section.name}
                                section={section}
                                onEdit={() =>
                                    navigation.navigate('PlanSectionForm', {
                                        sectionName: section.name,
                                    })
                                }
                            />
                        ))
                    }
                </QueryContent>
            </ScrollContent>
        </StackFrame>
    );
}
