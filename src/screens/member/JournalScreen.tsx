import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function JournalScreen(): ReactElement {
    return <TabFrame title="Journal">{null}</TabFrame>;
}
