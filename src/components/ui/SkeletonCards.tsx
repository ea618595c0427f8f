import type { ReactElement } from 'react';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonCardsProps {
    count?: number;
}

export function SkeletonCards({ count = 3 }: SkeletonCardsProps): ReactElement {
    return (
        <>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    <Skeleton width="45%" height={16} />
                    <Skeleton height={12} />
                    <Skeleton width="70%" height={12} />
                </Card>
            ))}
        </>
    );
}
