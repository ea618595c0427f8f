import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { InviteForm, type InviteAssignment } from '@/components/admin/person/InviteForm';
import { InviteLinkActions } from '@/components/admin/person/InviteLinkActions';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { StackScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function InvitePersonScreen({
    route,
    navigation,
}: StackScreenProps<'InvitePerson'>): ReactElement {
    const { haptics } = useServices();
    const [sentInvite, setSentInvite] = useState<Schemas['Invite'] | null>(null);
    const [assignment, setAssignment] = useState<InviteAssignment>({
        role: route.params?.role ?? 'member',
        houseId: null,
        coachId: null,
    });
    useAnnouncement(sentInvite && `${sentInvite.displayName} is invited`);

    function showInvite(invite: Schemas['Invite']): void {
        haptics.playSuccess();
        setSentInvite(invite);
        // The next invite is usually for the same role and house.
        setAssignment({ role: invite.role, houseId: invite.houseId, coachId: invite.coachId });
    }

    if (sentInvite === null) {
        return <InviteForm initialAssignment={assignment} onSent={showInvite} />;
    }
    return (
        <FormFrame
            title="Invite someone"
            dismissal="close"
            footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
            <EmptyState
                isCompact
                icon="mail"
                tone="success"
                title={`${sentInvite.displayName} is invited`}
                message={`We’re emailing a link to ${sentInvite.email}.`}
            />
            <Card>
                <Text variant="cardTitle" role="heading">
                    Send it yourself too
                </Text>
                <InviteLinkActions invite={sentInvite} />
            </Card>
            <Button
                label="Invite someone else"
                variant="secondary"
                onPress={() => setSentInvite(null)}
            />
        </FormFrame>
    );
}
