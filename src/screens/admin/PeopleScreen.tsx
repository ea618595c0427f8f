import { useState, type ReactElement } from 'react';
import { PeopleList } from '@/components/admin/people/PeopleList';
import { ProgramMenu } from '@/components/admin/people/ProgramMenu';
import { TabFrame } from '@/components/layout/TabFrame';
import { TabSegments } from '@/components/layout/TabSegments';

const SEGMENTS = [
    { value: 'everyone', label: 'Everyone' },
    { value: 'program', label: 'Program' },
] as const;

export function PeopleScreen(): ReactElement {
    const [segment, setSegment] = useState<'everyone' | 'program'>('everyone');
    return (
        <TabFrame title="People">
            <TabSegments label="Section" options={SEGMENTS} value={segment} onChange={setSegment} />
            {segment === 'everyone' ? <PeopleList /> : <ProgramMenu />}
        </TabFrame>
    );
}
