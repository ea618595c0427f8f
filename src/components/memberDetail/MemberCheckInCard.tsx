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
import { iconSizes, spacing, useIsCompactLayout, useIsMinimalLayout } from '@/theme';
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
    const isStacked = useIsCompactLayout();
    const isMinimal = useIsMinimalLayout();
    const day = formatRelativeDay(checkIn.localDate, useToday());
    const title = isExpanded ? `${day}, ${formatTime(checkIn.updatedAt)}` : day;
    const isHighCraving = checkIn.craving >= HIGH_CRAVING_THRESHOLD;
    const preview = isExpanded ? null : (checkIn.note ?? checkIn.wins ?? checkIn.challenges);
    const commentPill = commentCount > 0 && !isExpanded && (
        <Pill tone="accent" icon="chatbubble" label={`${commentCount}`} />
    );
    const moodFace = <MoodFace mood={checkIn.mood} />;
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
                {isMinimal && moodFace}
                <View style={styles.row}>
                    {!isMinimal && moodFace}
                    <View style={styles.content}>
                        <Text variant="cardTitle">{title}</Text>
                        <View style={styles.scores}>
                            <Text variant="secondary">{formatScores(checkIn)}</Text>
                            {kind === 'weekly' && <Pill label="Weekly" />}
                            {isHighCraving && <Pill {...ALERT_APPEARANCES.high_craving} />}
                            {isStacked && commentPill}
                        </View>
                    </View>
                    {!isStacked && commentPill}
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
    scores: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: spacing.xs,
        columnGap: spacing.sm,
    },
});
