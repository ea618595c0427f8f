import type { ReactElement } from 'react';
import { TabFrame } from '@/components/layout/TabFrame';

export function PeopleScreen(): ReactElement {
    return <TabFrame title="People">{null}</TabFrame>;
}
