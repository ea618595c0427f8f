import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatDateTime } from '@/utils/dateFormat';
import { ERASED_STAFF_NAME } from '@/utils/names';

type AccessRecord = Schemas['AccessRecord'];

const RESOURCES: Record<AccessRecord['resource'], { icon: IconName; label: string }> = {
    check_ins: { icon: 'stats-chart-outline', label: 'check-ins' },
    goals: { icon: 'flag-outline', label: 'goals' },
    plan: { icon: 'map-outline', label: 'recovery plan' },
    place: { icon: 'location-outline', label: 'place' },
    messages: { icon: 'chatbubble-outline', label: 'messages' },
};

interface AccessRecordRowProps {
    record: AccessRecord;
    now: number;
}

export function AccessRecordRow({ record, now }: AccessRecordRowProps): ReactElement {
    const { icon, label } = RESOURCES[record.resource];
    return (
        <Row
            icon={icon}
            title={`${record.readerName ?? ERASED_STAFF_NAME} viewed your ${label}`}
            subtitle={formatDateTime(record.createdAt, now)}
        />
    );
}
