import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ALERT_APPEARANCES } from '@/components/alerts/alertAppearances';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import {
    createThemedStyles,
    iconSizes,
    radii,
    spacing,
    useIsCompactLayout,
    useIsMinimalLayout,
} from '@/theme';
import { formatDaysSober, formatLastCheckIn, getDaysSober, hasCheckedInOn } from './memberStatus';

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
    const isCompact = useIsCompactLayout();
    const isMinimal = useIsMinimalLayout();
    const daysSober = getDaysSober(member, today);
    const isDone = hasCheckedInOn(member, today, organization.utcOffsets);
    const alertPills = member.alertTypes.map((type) => ALERT_APPEARANCES[type]);
    // A badge on the avatar replaces the status pill beside an alert, if the layout has an avatar.
    const hasStatusPill = alertPills.length === 0 || isMinimal;
    const pills = hasStatusPill ? [...alertPills, isDone ? DONE_PILL : NOT_DONE_PILL] : alertPills;
    const lastCheckIn = member.lastCheckInAt && formatLastCheckIn(member.lastCheckInAt, now);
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
            <Decoration>
                <View>
                    <Avatar name={member.displayName} />
                    {isDone && !hasStatusPill && (
                        <View style={styles.doneBadge}>
                            <Icon name={DONE_PILL.icon} size={iconSizes.sm} color="success" />
                        </View>
                    )}
                </View>
            </Decoration>
            <View style={styles.content}>
                <Text variant="cardTitle" numberOfLines={2}>
                    {member.displayName}
                </Text>
                <View style={isCompact ? styles.stackedStatus : styles.status}>
                    {pills.map((pill) => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                    <Text variant="caption">{lastCheckIn ?? 'No check-ins yet'}</Text>
                </View>
                {isMinimal && <Text variant="caption">{formatDaysSober(daysSober)}</Text>}
            </View>
            {!isMinimal && daysSober !== null && (
                <View style={styles.days}>
                    <Text variant="heading">{daysSober.toLocaleString('en-US')}</Text>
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
    status: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: spacing.xs,
        columnGap: spacing.sm,
    },
    stackedStatus: { gap: spacing.xs },
    days: { alignItems: 'flex-end' },
}));
