import { AppState } from 'react-native';
import type { AppStateMonitor, AppStateStatus } from '../types/appState';

function normalizeState(state: string | null): AppStateStatus {
    return state === 'active' || state === 'background' ? state : 'inactive';
}

export const nativeAppState: AppStateMonitor = {
    getState: () => normalizeState(AppState.currentState),
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
            listener(normalizeState(state)),
        );
        return () => subscription.remove();
    },
};
