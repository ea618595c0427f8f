import type { ReactElement } from 'react';
import { JournalRecordForm } from '@/components/journal/JournalRecordForm';
import type { StackScreenProps } from '@/navigation/types';

export function JournalEntryFormScreen({
    route,
}: StackScreenProps<'JournalEntryForm'>): ReactElement {
    return <JournalRecordForm kind="journal" recordId={route.params?.entryId} />;
}
