import type { ReactElement } from 'react';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCheckIns } from '@/hooks/queries/useCheckIns';
import { TrendChart } from './TrendChart';
import { TrendSkeleton } from './TrendSkeleton';

interface TrendCardProps {
    memberId: string;
}

/** Shows nothing for an empty or failed list: the list that shares its query explains both. */
export function TrendCard({ memberId }: TrendCardProps): ReactElement | null {
    const { query, checkIns } = useCheckIns(memberId);
    if (checkIns.length > 0) {
        return <TrendChart checkIns={checkIns} isRangeInCard />;
    }
    return query.isPending ? (
        <SkeletonGroup>
            <TrendSkeleton />
        </SkeletonGroup>
    ) : null;
}
