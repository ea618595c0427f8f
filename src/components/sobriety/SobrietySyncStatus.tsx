import type { ReactElement } from 'react';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import type { Sobriety } from '@/hooks/queries/useSobriety';

interface SobrietySyncStatusProps {
    sobriety: Sobriety;
}

const ERROR_MESSAGES = {
    sobriety_period_overlap:
        'Your dates were changed on another phone, and this one no longer fits. Discard it to see them.',
    validation_failed: 'This start date hasn’t arrived yet where your program is.',
};

export function SobrietySyncStatus({ sobriety }: SobrietySyncStatusProps): ReactElement {
    return <RecordSyncStatus record={sobriety} errorMessages={ERROR_MESSAGES} />;
}
