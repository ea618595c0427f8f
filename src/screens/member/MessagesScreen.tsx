import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function MessagesScreen(): ReactElement {
    return <TabFrame title="Care team">{null}</TabFrame>;
}
