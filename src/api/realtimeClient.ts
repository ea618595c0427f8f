import type { Services } from '@/services/types/services';

export interface RealtimeClientOptions {
    services: Pick<Services, 'apiBaseUrl' | 'createSocket' | 'clock' | 'network' | 'appState'>;
    token: string;
    /** Ends the session, as a 401 with this problem `code` does. */
    onUnauthorized: (code: string) => void;
}

/** The session's one socket connection. */
export interface RealtimeClient {
    close(): void;
}

export function createRealtimeClient(_options: RealtimeClientOptions): RealtimeClient {
    return { close: () => undefined };
}
