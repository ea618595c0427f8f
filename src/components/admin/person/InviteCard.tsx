import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useResendInvite, useRevokeInvite } from '@/hooks/mutations/useInviteMutations';
import { useNow } from '@/hooks/useNow';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';
import { formatDateTime } from '@/utils/dateFormat';
import { ButtonPair } from '../ButtonPair';
import { MutationError } from '../MutationError';
import { InviteLinkActions } from './InviteLinkActions';

interface InviteCardProps {
    invite: NonNullable<Schemas['Person']['invite']>;
}

export function InviteCard({ invite }: InviteCardProps): ReactElement {
    const now = useNow();
    const resend = useResendInvite(invite.id);
    const revoke = useRevokeInvite(invite.id);
    const isPending = invite.status === 'pending';
    const resendButton = {
        label: isPending ? 'Resend' : 'Send a new invite',
        isLoading: resend.isPending,
        onPress: () => resend.mutate(),
    };

    return (
        <Card>
            <Text variant="cardTitle" role="heading">
                {isPending ? 'Waiting for them to join' : 'Their link no longer works'}
            </Text>
            <Text color="secondary">
                {isPending
                    ? `Link expires: ${formatDateTime(invite.expiresAt, now)}. Resending replaces it, and gives you a new one to share.`
                    : 'A new invite emails them a link, which you can also share.'}
            </Text>
            <MutationError mutation={resend} />
            <ConfirmedAction
                title="Revoke this invite?"
                message="Their link stops working. You can send a new invite later."
                confirmLabel="Revoke invite"
                formatError={getAdminErrorMessage}
                onConfirm={() => revoke.mutateAsync()}
            >
                {(openDialog) =>
                    isPending ? (
                        <ButtonPair
                            primary={resendButton}
                            secondary={{ label: 'Revoke', onPress: openDialog }}
                        />
                    ) : (
                        <Button {...resendButton} size="compact" />
                    )
                }
            </ConfirmedAction>
            {resend.data && (
                <Sheet isVisible title="New invite sent" onClose={resend.reset}>
                    <Text color="secondary">
                        We’re emailing it to {resend.data.email}. Earlier links no longer work.
                    </Text>
                    <InviteLinkActions invite={resend.data} />
                </Sheet>
            )}
        </Card>
    );
}
