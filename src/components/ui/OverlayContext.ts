import { createContext, useContext, type ReactNode } from 'react';

export interface OverlayHost {
    setOverlay: (id: string, content: ReactNode) => void;
    removeOverlay: (id: string) => void;
    showToast: (message: string) => void;
}

export const OverlayContext = createContext<OverlayHost | null>(null);

export function useOverlayHost(): OverlayHost {
    const host = useContext(OverlayContext);
    if (!host) {
        throw new Error('useOverlayHost requires an OverlayProvider ancestor.');
    }
    return host;
}
