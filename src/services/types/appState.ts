export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
    getState(): AppStateStatus;
    subscribe(listener: (state: AppStateStatus) => void): () => void;
}
