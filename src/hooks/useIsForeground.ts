import { useSyncExternalStore } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Stays true under a system prompt, which makes an iOS app `inactive`. */
export function useIsForeground(): boolean {
    const { appState } = useServices();
    return useSyncExternalStore(appState.subscribe, () => appState.getState() !== 'background');
}
