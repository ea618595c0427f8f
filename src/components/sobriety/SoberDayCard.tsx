import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles, iconSizes, radii, spacing, useIsCompactLayout } from '@/theme';
import { formatLongDate } from '@/utils/dateFormat';
import { parseLocalDate } from '@/utils/localDates';
import {
    formatMilestoneProgress,
    getMilestoneProgress,
    type MilestoneProgress,
} from '@/utils/milestones';
import { GradientCard } from './GradientCard';
import { MilestoneRing } from './MilestoneRing';
import { MilestoneSparkles } from './MilestoneSparkles';

interface SoberDayCardProps {
    startDate: string;
    title: string;
    onPress?: () => void;
}

const MAXIMUM_COUNTER_DIGIT_COUNT = 3;

/** Names the year only once the month and day alone could mean two dates. */
function formatStart(startDate: string, { dayCount, milestones }: MilestoneProgress): string {
    if (dayCount === 0) {
        return 'Today is day 0';
    }
    const hasAnniversary = milestones.some(
        (milestone) => milestone.isAnniversary && milestone.dayCount <= dayCount,
    );
    return `Since ${hasAnniversary ? formatLongDate(startDate) : format(parseLocalDate(startDate), 'MMMM d')}`;
}

export function SoberDayCard({ startDate, title, onPress }: SoberDayCardProps): ReactElement {
    const styles = useStyles();
    const isCompact = useIsCompactLayout();
    const progress = getMilestoneProgress(startDate, useToday());
    const { dayCount, todayMilestone, nextMilestone } = progress;
    const count = dayCount.toLocaleString('en-US');
    const unit = dayCount === 1 ? 'day sober' : 'days sober';
    const startText = formatStart(startDate, progress);
    const progressText = formatMilestoneProgress(progress);
    const label = `${title}. ${count} ${unit}. ${startText}. ${progressText}.`;

    const card = (
        <GradientCard>
            <MilestoneRing fraction={todayMilestone ? 1 : dayCount / nextMilestone.dayCount}>
                {/* The ring has a fixed size, and this text is already the largest on the screen. */}
                <Text
                    variant={count.length > MAXIMUM_COUNTER_DIGIT_COUNT ? 'title' : 'counter'}
                    color="onFill"
                    maxFontSizeMultiplier={1}
                >
                    {count}
                </Text>
                <Text
                    variant="secondary"
                    color="onFill"
                    maxFontSizeMultiplier={1}
                    style={styles.unit}
                >
                    {unit}
                </Text>
                {todayMilestone && <MilestoneSparkles />}
            </MilestoneRing>
            <View style={styles.details}>
                <Text
                    variant={isCompact ? 'cardTitle' : 'heading'}
                    color="onFill"
                    numberOfLines={3}
                >
                    {title}
                </Text>
                <Text variant="secondary" color="onFill">
                    {startText}
                </Text>
                <View style={styles.pill}>
                    <Icon
                        name={todayMilestone ? 'sparkles' : 'ribbon-outline'}
                        size={iconSizes.xs}
                        color="onFill"
                    />
                    <Text variant="captionStrong" color="onFill" style={styles.pillText}>
                        {progressText}
                    </Text>
                </View>
            </View>
        </GradientCard>
    );

    return onPress ? (
        <Touchable
            label={label}
            accessibilityHint="Opens your dates and milestones"
            onPress={onPress}
        >
            {card}
        </Touchable>
    ) : (
        <View accessible role="img" aria-label={label}>
            {card}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    unit: { marginTop: -spacing.xs, marginBottom: spacing.xs },
    details: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        marginTop: spacing.sm,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.card,
        backgroundColor: colors.soberCardOverlay,
    },
    pillText: { flexShrink: 1 },
}));
