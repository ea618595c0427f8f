import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ALERT_APPEARANCES } from '@/components/alerts/alertAppearances';
import { formatDaysSober, getDaysSober } from '@/components/roster/memberStatus';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { PersonHeader } from './PersonHeader';

interface MemberSummaryProps {
    member: Schemas['Member'];
}

const STATUS_LABELS = { invited: 'Invited', active: null, deactivated: 'Deactivated' } as const;

export function MemberSummary({ member }: MemberSummaryProps): ReactElement {
    const navigation = useNavigation();
    const facts = [formatDaysSober(getDaysSober(member, useToday())), member.houseName];
    const statusLabel = STATUS_LABELS[member.status];
    return (
        <View>
            <PersonHeader
                name={member.displayName}
                subtitle={facts.filter(Boolean).join(' · ')}
                isDeactivated={member.status === 'deactivated'}
            >
                {statusLabel !== null && <Pill label={statusLabel} style={styles.status} />}
            </PersonHeader>
            {member.alertTypes.length > 0 && (
                <View style={styles.alerts}>
                    {member.alertTypes.map((type) => (
                        <Pill key={type} {...ALERT_APPEARANCES[type]} />
                    ))}
                    <LinkButton
                        label="Go to Alerts"
                        onPress={() =>
                            navigation.navigate('StaffTabs', { screen: 'Alerts' }, { pop: true })
                        }
                        style={styles.alertsLink}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { marginTop: spacing.xs },
    alerts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.xs,
        marginTop: spacing.xs,
        // The link's touch target already spaces the row from the tabs below.
        marginBottom: -spacing.sm,
    },
    alertsLink: { marginLeft: 'auto' },
});
