import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Footnote } from '@/components/ui/Footnote';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/services/ServicesContext';
import { ButtonPair } from '../ButtonPair';

interface InviteLinkActionsProps {
    invite: Schemas['Invite'];
}

export function InviteLinkActions({ invite }: InviteLinkActionsProps): ReactElement {
    const { files, clipboard } = useServices();
    const showToast = useToast();

    function shareLink(): void {
        // Others may see the message, so it names no person, program or recovery term.
        files
            .shareText(`Here is your invite to Handrail: ${invite.link}`)
            .catch(() => showToast('We couldn’t share the link'));
    }

    function copyLink(): void {
        clipboard.setText(invite.link).then(
            () => showToast('Link copied'),
            () => showToast('We couldn’t copy the link'),
        );
    }

    return (
        <>
            <ButtonPair
                primary={{ label: 'Share link', icon: 'share-outline', onPress: shareLink }}
                secondary={{ label: 'Copy link', icon: 'copy-outline', onPress: copyLink }}
            />
            <Footnote
                icon="lock-closed-outline"
                text={`Whoever opens the link sets the password, so give it only to ${invite.displayName}. It works once, for 7 days.`}
            />
        </>
    );
}
