import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { useDeletionSchedule } from '@/hooks/useDeletionSchedule';

interface DeletionStatusRowProps {
    request: Schemas['DeletionRequest'];
    onPress?: () => void;
}

export function DeletionStatusRow({ request, onPress }: DeletionStatusRowProps): ReactElement {
    const { dueDate, isDue } = useDeletionSchedule(request);
    return (
        <Row
            icon="time-outline"
            title={request.isOpenedByAdmin ? 'Deletion scheduled' : 'Deletion requested'}
            subtitle={isDue ? 'Due now' : `Due on ${dueDate}`}
            onPress={onPress}
        />
    );
}
