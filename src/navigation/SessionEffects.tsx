import { useHelpNumberPersistence } from '@/hooks/session/useHelpNumberPersistence';
import { useNotificationEffects } from '@/hooks/session/useNotificationEffects';
import { usePlaceTracking } from '@/hooks/session/usePlaceTracking';
import { useRealtimeConnection } from '@/hooks/session/useRealtimeConnection';

/** A component of its own, so that the state of these hooks never re-renders a navigator. */
export function SessionEffects(): null {
    useRealtimeConnection();
    useNotificationEffects();
    usePlaceTracking();
    useHelpNumberPersistence();
    return null;
}
