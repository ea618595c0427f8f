import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function HistoryScreen(): ReactElement {
    return <TabFrame title="History">{null}</TabFrame>;
}
