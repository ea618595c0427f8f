import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function HomeScreen(): ReactElement {
    return <TabFrame>{null}</TabFrame>;
}
