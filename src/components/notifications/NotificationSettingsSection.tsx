import type { ReactElement } from 'react';

export function NotificationSettingsSection(): ReactElement | null {
    return null;
}
