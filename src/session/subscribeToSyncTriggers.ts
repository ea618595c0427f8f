import type { Services } from '@/services/types/services';

/** Calls `listener` when the device reconnects, and when the app resumes while online. */
export function subscribeToSyncTriggers(
    { network, appState }: Pick<Services, 'network' | 'appState'>,
    listener: () => void,
): () => void {
    function notifyIfReady(): void {
        if (network.isOnline() && appState.getState() === 'active') {
            listener();
        }
    }
    const unsubscribeNetwork = network.subscribe(notifyIfReady);
    const unsubscribeAppState = appState.subscribe(notifyIfReady);
    return () => {
        unsubscribeNetwork();
        unsubscribeAppState();
    };
}
