import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createQueryClient } from '@/query/queryClient';
import { useServices } from '@/services/ServicesContext';
import { SessionContext } from './SessionContext';
import type { SessionManager } from './sessionManager';

interface SessionScopeProps {
    manager: SessionManager;
    children: ReactNode;
}

/** Provides the current session of a started `manager`, and that session's query client. */
export function SessionScope({ manager, children }: SessionScopeProps): ReactElement {
    const { network } = useServices();
    const [signedOutQueryClient] = useState(() => createQueryClient(network, null));
    const session = useStore(manager.store, (state) => state.session);
    const currentUser = useStore(manager.store, (state) => state.currentUser);
    const signOutReason = useStore(manager.store, (state) => state.signOutReason);
    const value = useMemo(
        () => ({ manager, session, currentUser, signOutReason }),
        [manager, session, currentUser, signOutReason],
    );

    return (
        <SessionContext value={value}>
            <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
                {children}
            </QueryClientProvider>
        </SessionContext>
    );
}
