import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function InboxScreen(): ReactElement {
    return <TabFrame title="Inbox">{null}</TabFrame>;
}
