import { createContext, useContext } from 'react';
import type { SessionManager } from './sessionManager';
import type { SessionState } from './types';

export interface SessionContextValue extends SessionState {
    manager: SessionManager;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
    const value = useContext(SessionContext);
    if (!value) {
        throw new Error('useSessionContext requires a SessionProvider ancestor.');
    }
    return value;
}
