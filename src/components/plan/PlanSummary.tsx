import type { ReactElement } from 'react';

export function PlanSummary(): ReactElement | null {
    return null;
}
