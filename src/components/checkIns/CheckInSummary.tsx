import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { Divider } from '@/components/ui/Divider';
import { MoodFace } from '@/components/ui/MoodFace';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { getMoodLabel, spacing } from '@/theme';
import { MAXIMUM_CRAVING } from '@/utils/checkIns';
import { formatDateTime, formatWeekdayDate } from '@/utils/dateFormat';
import { CheckInSyncStatus } from './CheckInSyncStatus';

interface CheckInSummaryProps {
    checkIn: CheckInItem;
}

const FACE_SIZE = 56;
const TEXT_ANSWERS = [
    { name: 'wins', title: 'Wins' },
    { name: 'challenges', title: 'Challenges' },
    { name: 'note', title: 'Note for your coach' },
] as const;

export function CheckInSummary({ checkIn }: CheckInSummaryProps): ReactElement {
    const today = useToday();
    const now = useNow();
    const verb = checkIn.updatedAt === checkIn.createdAt ? 'Saved' : 'Edited';
    return (
        <>
            <Card>
                <View style={styles.header}>
                    <Decoration>
                        <MoodFace mood={checkIn.mood} size={FACE_SIZE} />
                    </Decoration>
                    <View style={styles.title}>
                        <Text variant="heading" role="heading">
                            {formatWeekdayDate(checkIn.localDate, today)}
                        </Text>
                        <Text variant="secondary">
                            {`${verb} · ${formatDateTime(checkIn.updatedAt, now)}`}
                        </Text>
                    </View>
                </View>
                <CheckInSyncStatus checkIn={checkIn} />
                <Divider />
                <StatRow
                    stats={[
                        { label: 'Mood', value: getMoodLabel(checkIn.mood) },
                        { label: 'Cravings', value: `${checkIn.craving} of ${MAXIMUM_CRAVING}` },
                        { label: 'Sleep', value: `${checkIn.sleepHours} h` },
                    ]}
                />
            </Card>
            {TEXT_ANSWERS.filter(({ name }) => checkIn[name]).map(({ name, title }) => (
                <Card key={name} style={styles.answer}>
                    <Text variant="overline" role="heading">
                        {title}
                    </Text>
                    <Text selectable>{checkIn[name]}</Text>
                </Card>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    answer: { gap: spacing.sm },
});
