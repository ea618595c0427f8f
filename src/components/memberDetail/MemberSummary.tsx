import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ALERT_APPEARANCES } from '@/components/alerts/alertAppearances';
import { formatDaysSober, getDaysSober } from '@/components/roster/memberStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

interface MemberSummaryProps {
    member: Schemas['Member'];
}

const STATUS_LABELS = { invited: 'Invited', active: null, deactivated: 'Deactivated' } as const;

export function MemberSummary({ member }: MemberSummaryProps): ReactElement {
    const facts = [formatDaysSober(getDaysSober(member, useToday())), member.houseName];
    const statusLabel = STATUS_LABELS[member.status];
    return (
        <View style={styles.summary}>
            <Avatar name={member.displayName} size={56} />
            <View style={styles.content}>
                <Text variant="heading" role="heading" aria-level={2}>
                    {member.displayName}
                </Text>
                <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
                {(statusLabel !== null || member.alertTypes.length > 0) && (
                    <View style={styles.pills}>
                        {statusLabel !== null && <Pill label={statusLabel} />}
                        {member.alertTypes.map((type) => (
                            <Pill key={type} {...ALERT_APPEARANCES[type]} />
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    content: { flex: 1 },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
