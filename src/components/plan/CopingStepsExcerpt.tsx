import type { ReactElement } from 'react';

export function CopingStepsExcerpt(): ReactElement | null {
    return null;
}
