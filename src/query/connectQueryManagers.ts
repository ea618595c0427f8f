import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Services } from '@/services/types/services';

/** Makes stale queries refetch on reconnect and on resume. Returns a function that disconnects. */
export function connectQueryManagers({
    network,
    appState,
}: Pick<Services, 'network' | 'appState'>): () => void {
    onlineManager.setOnline(network.isOnline());
    focusManager.setFocused(appState.getState() !== 'background');
    const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
    const unsubscribeAppState = appState.subscribe((state) =>
        focusManager.setFocused(state !== 'background'),
    );
    return () => {
        unsubscribeNetwork();
        unsubscribeAppState();
    };
}
