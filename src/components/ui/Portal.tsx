import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayHost } from './OverlayContext';

interface PortalProps {
    children: ReactNode;
}

/**
 * Renders `children` in the nearest `OverlayProvider`. They see that provider's contexts and update
 * one commit after the caller, so the state of a text input must live inside `children`.
 */
export function Portal({ children }: PortalProps): null {
    const id = useId();
    const { setOverlay, removeOverlay } = useOverlayHost();

    // A focused input below the overlay would keep its keyboard, and still receive keystrokes.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    useLayoutEffect(() => setOverlay(id, children), [children, id, setOverlay]);
    useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

    return null;
}
