import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function RosterScreen(): ReactElement {
    return <TabFrame title="Roster">{null}</TabFrame>;
}
