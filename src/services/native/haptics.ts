import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../types/haptics';

export const nativeHaptics: Haptics = {
    playSelection: () => void selectionAsync().catch(() => undefined),
    playSuccess: () =>
        void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
