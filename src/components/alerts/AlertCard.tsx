import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/utils/dateFormat';
import { AlertActions } from './AlertActions';
import { ALERT_APPEARANCES } from './alertAppearances';
import { AlertDetails } from './AlertDetails';
import { AlertHeader } from './AlertHeader';

interface AlertCardProps {
    alert: Schemas['Alert'];
    onResolve: (alert: Schemas['Alert']) => void;
}

export const AlertCard = memo(function AlertCard({
    alert,
    onResolve,
}: AlertCardProps): ReactElement {
    const navigation = useNavigation();
    const timeAgo = formatTimeAgo(alert.lastOccurredAt, useNow());
    return (
        <Card>
            <Touchable
                label={`${alert.memberName}, ${ALERT_APPEARANCES[alert.type].label}, ${timeAgo}`}
                accessibilityHint="Opens this member"
                onPress={() => navigation.navigate('MemberDetail', { memberId: alert.memberId })}
            >
                <AlertHeader alert={alert} />
            </Touchable>
            <AlertDetails alert={alert} />
            {alert.status !== 'resolved' && (
                // The key keeps a request's state from moving to another alert in a recycled card.
                <AlertActions key={alert.id} alert={alert} onResolve={() => onResolve(alert)} />
            )}
        </Card>
    );
});
