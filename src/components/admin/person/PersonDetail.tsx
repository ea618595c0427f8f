import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { PersonHeader } from '@/components/memberDetail/PersonHeader';
import { PersonDeletionRows } from '@/components/privacy/PersonDeletionRows';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useCurrentUser } from '@/hooks/useCurrentUser';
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
            <PersonHeader
                name={person.displayName}
                subtitle={person.email}
                isDeactivated={isDeactivated}
            >
                <PersonPills person={person} />
            </PersonHeader>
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
