import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { AccountLink } from '@/utils/accountLinks';

interface SignedInLinkDialogProps {
    link: AccountLink;
    onCancel: () => void;
}

/** Leads to Account instead of signing out, because that screen asks about unsent writes first. */
export function SignedInLinkDialog({ link, onCancel }: SignedInLinkDialogProps): ReactElement {
    const navigation = useNavigation();
    const { user } = useCurrentUser();
    const [acknowledgedLink, setAcknowledgedLink] = useState<AccountLink | null>(null);

    function openAccount(): void {
        setAcknowledgedLink(link);
        navigation.navigate('Account');
    }

    return (
        <ConfirmDialog
            isVisible={link !== acknowledgedLink}
            title={
                link.kind === 'invite'
                    ? 'Sign out to use this invite'
                    : 'Sign out to reset a password'
            }
            message={`You’re signed in as ${user.displayName}. Sign out in Account, and we’ll open the link for you.`}
            confirmLabel="Go to Account"
            cancelLabel="Stay signed in"
            onConfirm={openAccount}
            onCancel={onCancel}
        />
    );
}
