import type { ReactElement } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCheckIns } from '@/hooks/queries/useCheckIns';
import { radii } from '@/theme';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
    memberId: string;
}

const CARD_HEIGHT = 340;

/** Shows nothing for an empty or failed list: the list that shares its query explains both. */
export function TrendCard({ memberId }: TrendCardProps): ReactElement | null {
    const { query, checkIns } = useCheckIns(memberId);
    if (checkIns.length > 0) {
        return <TrendChart checkIns={checkIns} isRangeInCard />;
    }
    return query.isPending ? (
        <SkeletonGroup>
            <Skeleton height={CARD_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
    ) : null;
}
