import type { ReactElement } from 'react';
import { JournalRecordForm } from '@/components/journal/JournalRecordForm';
import type { StackScreenProps } from '@/navigation/types';

export function GratitudeFormScreen({ route }: StackScreenProps<'GratitudeForm'>): ReactElement {
    return <JournalRecordForm kind="gratitude" recordId={route.params?.itemId} />;
}
