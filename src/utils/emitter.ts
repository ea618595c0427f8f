export interface Emitter<TValue> {
    emit: (value: TValue) => void;
    subscribe: (listener: (value: TValue) => void) => () => void;
}

export function createEmitter<TValue = void>(): Emitter<TValue> {
    const listeners = new Set<(value: TValue) => void>();
    return {
        emit: (value) => [...listeners].forEach((listener) => listener(value)),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
