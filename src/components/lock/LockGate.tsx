import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserSession } from '@/hooks/useUserSession';
import { useServices } from '@/services/ServicesContext';
import { LockContext } from '@/session/lock/LockContext';
import { createLockController } from '@/session/lock/lockController';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';

interface LockGateProps {
    children: ReactNode;
}

/** Mounts `children` at the first unlock, and keeps them mounted so that locking loses no input. */
export function LockGate({ children }: LockGateProps): ReactElement {
    const services = useServices();
    const session = useUserSession();
    const controller = useMemo(() => createLockController(services, session), [services, session]);
    const { status, hasUnlocked, isForeground } = useStore(controller.store);
    const isLocked = status === 'locked';

    useEffect(() => controller.start(), [controller]);

    return (
        <LockContext value={controller}>
            <View
                collapsable={false}
                aria-hidden={isLocked}
                style={[styles.content, isLocked && styles.hidden]}
            >
                {hasUnlocked && children}
            </View>
            {isLocked && (
                <View style={StyleSheet.absoluteFill}>
                    <LockScreen />
                </View>
            )}
            {!isLocked && !isForeground && <AppSwitcherCover />}
        </LockContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
});
