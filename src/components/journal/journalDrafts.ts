import type { JournalKind } from '@/api/journal';

export function getJournalDraftKey(kind: JournalKind, recordId = 'new'): string {
    return `${kind}.${recordId}`;
}
