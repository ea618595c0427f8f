import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { connectQueryManagers } from '@/query/connectQueryManagers';
import { useServices } from '@/services/ServicesContext';
import { startSessionManager, type SessionManager } from './sessionManager';
import { SessionScope } from './SessionScope';

interface SessionProviderProps {
    children: ReactNode;
}

/** Renders `children` once the stored session is restored. The splash screen covers the wait. */
export function SessionProvider({ children }: SessionProviderProps): ReactElement | null {
    const services = useServices();
    const [manager, setManager] = useState<SessionManager | null>(null);
    const [startError, setStartError] = useState<Error | null>(null);

    useEffect(() => connectQueryManagers(services), [services]);

    useEffect(() => {
        const startingManager = startSessionManager(services);
        startingManager.then(setManager, (cause: unknown) => {
            services.hideSplashScreen();
            setStartError(new Error('Restoring the session from storage failed.', { cause }));
        });
        return () => {
            startingManager.then((startedManager) => startedManager.stop()).catch(() => undefined);
        };
    }, [services]);

    useEffect(() => {
        if (manager) {
            services.hideSplashScreen();
        }
    }, [manager, services]);

    if (startError) {
        // The error boundary offers a retry, which mounts this provider again.
        throw startError;
    }
    return manager && <SessionScope manager={manager}>{children}</SessionScope>;
}
