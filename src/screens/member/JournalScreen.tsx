import type { ReactElement } from 'react';
import { GratitudeList } from '@/components/journal/GratitudeList';
import { JournalEntryList } from '@/components/journal/JournalEntryList';
import { TabFrame } from '@/components/layout/TabFrame';
import { TabSegments } from '@/components/layout/TabSegments';
import type { TabScreenProps } from '@/navigation/types';

const SEGMENTS = [
    { value: 'entries', label: 'Entries' },
    { value: 'gratitude', label: 'Gratitude' },
] as const;

export function JournalScreen({ navigation, route }: TabScreenProps<'Journal'>): ReactElement {
    const segment = route.params?.segment ?? 'entries';
    return (
        <TabFrame title="Journal">
            <TabSegments
                label="Journal sections"
                options={SEGMENTS}
                value={segment}
                onChange={(value) => navigation.setParams({ segment: value })}
            />
            {segment === 'entries' ? <JournalEntryList /> : <GratitudeList />}
        </TabFrame>
    );
}
