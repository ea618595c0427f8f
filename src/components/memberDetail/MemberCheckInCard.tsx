import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALERT_APPEARANCES } from '@/components/alerts/alertAppearances';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { iconSizes, spacing } from '@/theme';
import {
    describeScores,
    formatScores,
    HIGH_CRAVING_THRESHOLD,
    type CheckIn,
} from '@/utils/checkIns';
import { formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';
import { MemberCheckInDetails } from './MemberCheckInDetails';

interface MemberCheckInCardProps {
    checkIn: CheckIn;
    isExpanded: boolean;
    onToggle: () => void;
}

export function MemberCheckInCard({
    checkIn,
    isExpanded,
    onToggle,
}: MemberCheckInCardProps): ReactElement {
    const { kind, commentCount } = checkIn;
    const title = `${formatRelativeDay(checkIn.localDate, useToday())}, ${formatTime(checkIn.updatedAt)}`;
    const isHighCraving = checkIn.craving >= HIGH_CRAVING_THRESHOLD;
    const preview = isExpanded ? null : (checkIn.note ?? checkIn.wins ?? checkIn.challenges);
    const labelParts = [
        title,
        `${kind} check-in`,
        describeScores(checkIn),
        preview && 'has a note',
        commentCount > 0 && formatCount(commentCount, 'comment'),
    ];

    return (
        <Card>
            <Touchable
                label={labelParts.filter(Boolean).join(', ')}
                aria-expanded={isExpanded}
                onPress={onToggle}
                style={styles.summary}
            >
                <View style={styles.row}>
                    <MoodFace mood={checkIn.mood} />
                    <View style={styles.content}>
                        <Text variant="cardTitle">{title}</Text>
                        <View style={styles.scores}>
                            <Text variant="secondary">{formatScores(checkIn)}</Text>
                            {kind === 'weekly' && <Pill label="Weekly" />}
                            {isHighCraving && <Pill {...ALERT_APPEARANCES.high_craving} />}
                        </View>
                    </View>
                    {commentCount > 0 && !isExpanded && (
                        <Pill tone="accent" icon="chatbubble" label={`${commentCount}`} />
                    )}
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={iconSizes.sm}
                        color="tertiary"
                    />
                </View>
                {preview ? (
                    <Text variant="secondary" numberOfLines={1}>
                        {preview}
                    </Text>
                ) : null}
            </Touchable>
            {isExpanded && <MemberCheckInDetails checkIn={checkIn} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { justifyContent: 'center', gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    content: { flex: 1 },
    scores: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
