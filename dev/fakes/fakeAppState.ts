import type { AppStateMonitor, AppStateStatus } from '@/services/types/appState';
import { createEmitter } from '@/utils/emitter';

export interface FakeAppState extends AppStateMonitor {
    setState(state: AppStateStatus): void;
}

export function createFakeAppState(): FakeAppState {
    const changes = createEmitter<AppStateStatus>();
    let state: AppStateStatus = 'active';
    return {
        getState: () => state,
        subscribe: changes.subscribe,
        setState(nextState) {
            state = nextState;
            changes.emit(state);
        },
    };
}
