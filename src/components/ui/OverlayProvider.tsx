import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext, type OverlayHost } from './OverlayContext';
import { Toast } from './Toast';

interface OverlayProviderProps {
    children: ReactNode;
}

/**
 * Draws sheets, dialogs and toasts above `children`. A native `Modal` has its own window, which
 * would stay above the lock screen and the app-switcher cover.
 */
export function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
    const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
    const [toast, setToast] = useState<{ id: number; message: string } | null>(null);
    const hideToast = useCallback(() => setToast(null), []);

    const host = useMemo<OverlayHost>(
        () => ({
            setOverlay: (id, content) =>
                setOverlays((current) => new Map(current).set(id, content)),
            removeOverlay: (id) =>
                setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
            showToast: (message) =>
                setToast((current) => ({ id: (current?.id ?? 0) + 1, message })),
        }),
        [],
    );

    return (
        <OverlayContext value={host}>
            <View style={styles.fill}>
                <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.fill}>
                    {children}
                </View>
                {[...overlays].map(([id, content], index) => (
                    <View
                        key={id}
                        collapsable={false}
                        aria-hidden={index < overlays.size - 1}
                        style={StyleSheet.absoluteFill}
                    >
                        {content}
                    </View>
                ))}
                {toast && <Toast key={toast.id} message={toast.message} onExpire={hideToast} />}
            </View>
        </OverlayContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
