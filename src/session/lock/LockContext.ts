import { createContext, useContext } from 'react';
import type { LockController } from './lockController';

export const LockContext = createContext<LockController | null>(null);

export function useLockController(): LockController {
    const controller = useContext(LockContext);
    if (!controller) {
        throw new Error('useLockController requires a LockGate ancestor.');
    }
    return controller;
}
