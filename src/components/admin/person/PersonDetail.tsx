import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { PersonDeletionRows } from '@/components/privacy/PersonDeletionRows';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { PersonPills } from '../people/PersonPills';
import { AssignmentSection } from './AssignmentSection';
import { InviteCard } from './InviteCard';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';
import { StatusRow } from './StatusRow';

interface PersonDetailProps {
    person: Schemas['Person'];
}

export function PersonDetail({ person }: PersonDetailProps): ReactElement {
    const navigation = useNavigation();
    const isCurrentUser = useCurrentUser().user.id === person.id;
    const isDeactivated = person.status === 'deactivated';
    return (
        <>
            <View style={styles.header}>
                <Avatar
                    name={person.displayName}
                    size={56}
                    tone={isDeactivated ? 'neutral' : undefined}
                />
                <View style={styles.identity}>
                    <Text variant="heading" role="heading">
                        {person.displayName}
                    </Text>
                    <Text variant="secondary" selectable>
                        {person.email}
                    </Text>
                    <PersonPills person={person} />
                </View>
            </View>
            {person.status === 'invited' && person.invite && <InviteCard invite={person.invite} />}
            {person.role === 'member' && person.status !== 'invited' && (
                <RowGroup>
                    <Row
                        icon="pulse-outline"
                        title="Check-ins, goals and plan"
                        onPress={() => navigation.navigate('MemberDetail', { memberId: person.id })}
                    />
                </RowGroup>
            )}
            <AssignmentSection person={person} />
            {!isCurrentUser && (
                <>
                    <SectionCaption title="Account" />
                    <RowGroup>
                        {person.status === 'active' && <SignOutEverywhereRow person={person} />}
                        <StatusRow person={person} />
                        <PersonDeletionRows userId={person.id} isDeactivated={isDeactivated} />
                    </RowGroup>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginBottom: spacing.xs,
    },
    identity: { flex: 1 },
});
