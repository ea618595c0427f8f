import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

export function PlaceSessionSkeleton(): ReactElement {
    return (
        <Card>
            <Skeleton height={168} radius={radii.control} />
            <Skeleton width="55%" />
            <Skeleton width="35%" />
        </Card>
    );
}
