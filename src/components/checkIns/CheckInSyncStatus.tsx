import type { ReactElement } from 'react';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';

interface CheckInSyncStatusProps {
    checkIn: CheckInItem;
}

const ERROR_MESSAGES = {
    weekly_check_in_disabled:
        'Your program has turned weekly check-ins off. Your answers are still on this phone.',
    check_in_date_mismatch:
        'This was saved after its day had ended. Your answers are still on this phone.',
};

export function CheckInSyncStatus({ checkIn }: CheckInSyncStatusProps): ReactElement {
    return <RecordSyncStatus record={checkIn} errorMessages={ERROR_MESSAGES} />;
}
