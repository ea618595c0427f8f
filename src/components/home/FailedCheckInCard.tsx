import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckInSyncStatus } from '@/components/checkIns/CheckInSyncStatus';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MoodFace } from '@/components/ui/MoodFace';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { iconSizes, spacing } from '@/theme';
import { CHECK_IN_TITLES } from '@/utils/checkIns';
import { formatRelativeDay } from '@/utils/dateFormat';

interface FailedCheckInCardProps {
    checkIn: CheckInItem;
    today: string;
}

export function FailedCheckInCard({ checkIn, today }: FailedCheckInCardProps): ReactElement {
    const navigation = useNavigation();
    const { kind, localDate } = checkIn;
    const title = `${CHECK_IN_TITLES[kind]} not sent`;
    const subtitle = formatRelativeDay(localDate, today);
    return (
        <Card style={styles.card}>
            <Touchable
                label={`${title}, ${subtitle}`}
                onPress={() => navigation.navigate('CheckInDetail', { kind, localDate })}
                style={styles.header}
            >
                <MoodFace mood={checkIn.mood} />
                <RowText title={title} subtitle={subtitle} isProminent />
                <Icon name="chevron-forward" size={iconSizes.sm} color="tertiary" />
            </Touchable>
            <CheckInSyncStatus checkIn={checkIn} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
