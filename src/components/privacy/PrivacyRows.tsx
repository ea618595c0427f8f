import type { ReactElement } from 'react';

export function PrivacyRows(): ReactElement | null {
    return null;
}
