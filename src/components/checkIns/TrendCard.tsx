import type { ReactElement } from 'react';

interface TrendCardProps {
    memberId: string;
}

export function TrendCard(_props: TrendCardProps): ReactElement | null {
    return null;
}
