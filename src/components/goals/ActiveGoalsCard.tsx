import type { ReactElement } from 'react';

export function ActiveGoalsCard(): ReactElement | null {
    return null;
}
