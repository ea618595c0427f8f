import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CommentList } from '@/components/comments/CommentList';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import type { CheckIn } from '@/utils/checkIns';
import { formatDateTime } from '@/utils/dateFormat';
import { getLocalDate, type UtcOffsets } from '@/utils/organizationTime';
import { MINUTE_MS } from '@/utils/timeUnits';

interface MemberCheckInDetailsProps {
    checkIn: CheckIn;
}

const MAX_ORDINARY_DELAY_MS = 15 * MINUTE_MS;

function hasArrivedLate(checkIn: CheckIn, utcOffsets: UtcOffsets): boolean {
    return (
        getLocalDate(checkIn.receivedAt, utcOffsets) > checkIn.localDate ||
        Date.parse(checkIn.receivedAt) - Date.parse(checkIn.updatedAt) > MAX_ORDINARY_DELAY_MS
    );
}

export function MemberCheckInDetails({ checkIn }: MemberCheckInDetailsProps): ReactElement {
    const { organization } = useCurrentUser();
    const now = useNow();
    const weeklyAnswers = [
        { title: 'Wins', text: checkIn.wins },
        { title: 'Challenges', text: checkIn.challenges },
    ].filter(({ text }) => text);

    return (
        <>
            {checkIn.note ? <Text selectable>{checkIn.note}</Text> : null}
            {weeklyAnswers.map(({ title, text }) => (
                <View key={title} style={styles.answer}>
                    <Text variant="overline">{title}</Text>
                    <Text selectable>{text}</Text>
                </View>
            ))}
            {hasArrivedLate(checkIn, organization.utcOffsets) && (
                <Footnote
                    icon="cloud-done-outline"
                    text={`Arrived late · ${formatDateTime(checkIn.receivedAt, now)}`}
                />
            )}
            <CommentList memberId={checkIn.memberId} checkInId={checkIn.id} />
        </>
    );
}

const styles = StyleSheet.create({
    answer: { gap: spacing.xxs },
});
