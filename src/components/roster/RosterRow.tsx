import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ALERT_APPEARANCES } from '@/components/alerts/alertAppearances';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles, iconSizes, radii, spacing, useIsCompactLayout } from '@/theme';
import { formatDateTime } from '@/utils/dateFormat';
import { MISSING_VALUE } from '@/utils/text';
import { formatDaysSober, getDaysSober, hasCheckedInOn } from './memberStatus';

interface RosterRowProps {
    member: Schemas['Member'];
}

const DONE_PILL = { label: 'Done', icon: 'checkmark-circle', tone: 'success' } as const;
const NOT_DONE_PILL = { label: 'Not yet today' } as const;

export const RosterRow = memo(function RosterRow({ member }: RosterRowProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const { organization } = useCurrentUser();
    const today = useToday();
    const now = useNow();
    const isStacked = useIsCompactLayout();
    const daysSober = getDaysSober(member, today);
    const isDone = hasCheckedInOn(member, today, organization.utcOffsets);
    const alertPills = member.alertTypes.map((type) => ALERT_APPEARANCES[type]);
    const pills = alertPills.length > 0 ? alertPills : [isDone ? DONE_PILL : NOT_DONE_PILL];
    const lastCheckIn = member.lastCheckInAt && formatDateTime(member.lastCheckInAt, now);
    const labelParts = [
        member.displayName,
        ...alertPills.map(({ label }) => label),
        isDone ? 'checked in today' : 'not checked in today',
        lastCheckIn ? `last check-in ${lastCheckIn}` : 'no check-ins yet',
        formatDaysSober(daysSober),
    ];

    return (
        <RowFrame
            label={labelParts.join(', ')}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
        >
            <View>
                <Avatar name={member.displayName} />
                {/* An alert takes the place of the "Done" pill, so today's status moves here. */}
                {isDone && alertPills.length > 0 && (
                    <View style={styles.doneBadge}>
                        <Icon name={DONE_PILL.icon} size={iconSizes.sm} color="success" />
                    </View>
                )}
            </View>
            <View style={styles.content}>
                <Text variant="cardTitle" numberOfLines={2}>
                    {member.displayName}
                </Text>
                <View style={styles.status}>
                    {pills.map((pill) => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                    <Text variant="caption">{lastCheckIn ?? 'No check-ins yet'}</Text>
                </View>
                {isStacked && <Text variant="caption">{formatDaysSober(daysSober)}</Text>}
            </View>
            {!isStacked && (
                <View style={styles.days}>
                    <Text variant="heading" color={daysSober === null ? 'tertiary' : 'primary'}>
                        {daysSober?.toLocaleString('en-US') ?? MISSING_VALUE}
                    </Text>
                    <Text variant="caption">{daysSober === 1 ? 'day' : 'days'}</Text>
                </View>
            )}
        </RowFrame>
    );
});

const useStyles = createThemedStyles(({ colors }) => ({
    doneBadge: {
        position: 'absolute',
        right: -spacing.xxs,
        bottom: -spacing.xxs,
        borderRadius: radii.pill,
        backgroundColor: colors.cardBackground,
    },
    content: { flex: 1, gap: spacing.xxs },
    status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    days: { alignItems: 'flex-end' },
}));
