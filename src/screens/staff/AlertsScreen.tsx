import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function AlertsScreen(): ReactElement {
    return <TabFrame title="Alerts">{null}</TabFrame>;
}
