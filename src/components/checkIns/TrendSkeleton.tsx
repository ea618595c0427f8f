import type { ReactElement } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/theme';

const CHART_CARD_HEIGHT = 290;

export function TrendSkeleton(): ReactElement {
    return (
        <>
            <Skeleton height={sizes.touchTarget} radius={radii.hero} />
            <Skeleton height={CHART_CARD_HEIGHT} radius={radii.card} />
        </>
    );
}
