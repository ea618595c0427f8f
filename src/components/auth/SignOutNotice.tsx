import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/hooks/useSession';

const MESSAGES_BY_REASON: Record<string, string> = {
    account_deactivated: 'Your program has turned your account off. Ask them if you need it back.',
    account_erased: 'Your account and its data have been deleted.',
};
const DEFAULT_MESSAGE =
    'Sign in again to continue. Anything you hadn’t sent is still on this phone.';

/** Explains a sign-out that the user did not ask for. */
export function SignOutNotice(): ReactElement | null {
    const { signOutReason } = useSession();
    if (signOutReason === null) {
        return null;
    }
    return (
        <Banner
            icon="information-circle"
            title="You’ve been signed out"
            message={MESSAGES_BY_REASON[signOutReason] ?? DEFAULT_MESSAGE}
        />
    );
}
