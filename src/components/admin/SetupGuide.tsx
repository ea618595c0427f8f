import type { ReactElement } from 'react';

export function SetupGuide(): ReactElement | null {
    return null;
}
