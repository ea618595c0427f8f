import type { ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { SobrietyOverview } from '@/components/sobriety/SobrietyOverview';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useSobriety } from '@/hooks/queries/useSobriety';

export function SobrietyScreen(): ReactElement {
    const sobriety = useSobriety();
    return (
        <StackFrame title="Sobriety">
            <ScrollContent onRefresh={sobriety.query.refetch}>
                <QueryContent
                    isFullScreen
                    query={sobriety.query}
                    subject="your dates"
                    skeleton={<SkeletonCards />}
                >
                    {() => <SobrietyOverview sobriety={sobriety} />}
                </QueryContent>
            </ScrollContent>
        </StackFrame>
    );
}
