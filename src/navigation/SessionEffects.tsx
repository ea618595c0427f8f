import type { ReactElement } from 'react';
import { useHelpNumberPersistence } from '@/hooks/session/useHelpNumberPersistence';
import { useNotificationEffects } from '@/hooks/session/useNotificationEffects';
import { useRealtimeConnection } from '@/hooks/session/useRealtimeConnection';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { MemberSessionEffects } from './MemberSessionEffects';

/** A component of its own, so that the state of these hooks never re-renders a navigator. */
export function SessionEffects(): ReactElement | null {
    useRealtimeConnection();
    useNotificationEffects();
    useHelpNumberPersistence();
    return useCurrentUser().user.role === 'member' ? <MemberSessionEffects /> : null;
}
