import { useContext, useSyncExternalStore } from 'react';
import { LockContext } from '@/session/lock/LockContext';

const subscribeToNothing = (): (() => void) => () => undefined;

/** True while the lock screen hides the mounted screens. False outside a `LockGate`. */
export function useIsLocked(): boolean {
    const store = useContext(LockContext)?.store;
    return useSyncExternalStore(
        store?.subscribe ?? subscribeToNothing,
        () => store?.getState().status === 'locked',
    );
}
