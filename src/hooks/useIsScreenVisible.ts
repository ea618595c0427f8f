import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';
import { useIsLocked } from './useIsLocked';

/** False for a screen that stays mounted behind another screen, another app or the lock. */
export function useIsScreenVisible(): boolean {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isLocked = useIsLocked();
    return isFocused && isForeground && !isLocked;
}
