import {
    NavigationContainer,
    StackActions,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { LockGate } from '@/components/lock/LockGate';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { useSession } from '@/hooks/useSession';
import type { AccountLink } from '@/utils/accountLinks';
import { MemberNavigator } from './MemberNavigator';
import { SessionEffects } from './SessionEffects';
import { SignedInLinkDialog } from './SignedInLinkDialog';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';
import { useNavigationTheme } from './useNavigationTheme';

interface SessionNavigatorProps {
    link: AccountLink | null;
    clearLink: () => void;
}

// The title would otherwise be the route's name.
const DOCUMENT_TITLE = { enabled: false };

export function SessionNavigator({ link, clearLink }: SessionNavigatorProps): ReactElement {
    const { currentUser } = useSession();
    const theme = useNavigationTheme();
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    const canOpenLink = isReady && currentUser === null;

    useEffect(() => {
        if (link && canOpenLink) {
            const routeName = link.kind === 'invite' ? 'AcceptInvite' : 'ResetPassword';
            // A push gives each `token` a new screen, without the form state of an earlier link.
            navigationRef.dispatch(StackActions.push(routeName, { token: link.token }));
            clearLink();
        }
    }, [canOpenLink, clearLink, link, navigationRef]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={DOCUMENT_TITLE}
            onReady={() => setIsReady(true)}
        >
            <OverlayProvider>
                {currentUser === null ? (
                    <SignedOutNavigator />
                ) : (
                    <LockGate>
                        {/* A second provider keeps the session's overlays below the lock screen. */}
                        <OverlayProvider>
                            {currentUser.user.role === 'member' ? (
                                <MemberNavigator />
                            ) : (
                                <StaffNavigator />
                            )}
                            <SessionEffects />
                            {link && <SignedInLinkDialog link={link} onCancel={clearLink} />}
                        </OverlayProvider>
                    </LockGate>
                )}
            </OverlayProvider>
        </NavigationContainer>
    );
}
