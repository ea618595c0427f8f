import type { ReactElement } from 'react';

export function PlaceBanner(): ReactElement | null {
    return null;
}
