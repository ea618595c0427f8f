import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, radii, sizes, spacing, useHasLargeText } from '@/theme';
import { formatShortDate } from '@/utils/dateFormat';
import { getMilestoneProgress } from '@/utils/milestones';

interface MilestoneGridProps {
    startDate: string;
    today: string;
}

export function MilestoneGrid({ startDate, today }: MilestoneGridProps): ReactElement {
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const { dayCount, milestones, nextMilestone } = getMilestoneProgress(startDate, today);
    return (
        <Card style={styles.grid}>
            {milestones.map((milestone) => {
                const isReached = milestone.dayCount <= dayCount;
                const isNext = milestone === nextMilestone;
                const date = formatShortDate(milestone.localDate, today);
                return (
                    <View
                        key={milestone.dayCount}
                        accessible
                        role="img"
                        aria-label={`${milestone.label}, ${isReached ? 'reached' : 'coming'} on ${date}`}
                        style={[styles.milestone, hasLargeText && styles.wide]}
                    >
                        <View
                            style={[
                                styles.badge,
                                isReached && styles.reached,
                                isNext && styles.next,
                            ]}
                        >
                            {isReached ? (
                                <Icon name="ribbon" color="onFill" />
                            ) : (
                                <Icon
                                    name="ribbon-outline"
                                    color={isNext ? 'accent' : 'tertiary'}
                                />
                            )}
                        </View>
                        <Text
                            variant="secondaryStrong"
                            color={isReached || isNext ? 'primary' : 'secondary'}
                            align="center"
                        >
                            {milestone.label}
                        </Text>
                        <Text variant="caption" align="center">
                            {date}
                        </Text>
                    </View>
                );
            })}
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 0,
        rowGap: spacing.lg,
        paddingHorizontal: spacing.sm,
    },
    milestone: { width: '33.33%', alignItems: 'center' },
    wide: { width: '50%' },
    badge: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.elevatedBackground,
    },
    reached: { backgroundColor: colors.buttonFill },
    next: { backgroundColor: tints.accent, borderWidth: 2, borderColor: colors.accentColor },
}));
