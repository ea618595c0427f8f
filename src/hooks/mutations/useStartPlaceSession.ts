import { useEffect, useRef } from 'react';
import { unwrapResponse } from '@/api/client';
import { queryKeys } from '@/query/queryKeys';
import { readPosition } from '@/services/readPosition';
import { useServices } from '@/services/ServicesContext';
import { useUserSession } from '../useUserSession';

interface PlaceDetails {
    label: string;
    note: string;
}

/**
 * Returns a function that asks for permission, reads a position and starts a session. It rejects,
 * with nothing shared, when the calling component unmounts before the position arrives.
 */
export function useStartPlaceSession(): (details: PlaceDetails) => Promise<void> {
    const services = useServices();
    const { api, queryClient, userId } = useUserSession();
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    return async ({ label, note }) => {
        await services.location.requestPermission();
        const fix = await readPosition(services);
        if (!isMountedRef.current) {
            throw new Error('The component unmounted before readPosition resolved.');
        }
        const queryKey = queryKeys.forMember('place', userId);
        try {
            const status = await unwrapResponse(
                api.PUT('/me/place-sessions/{placeSessionId}', {
                    params: { path: { placeSessionId: services.cipher.createUuid() } },
                    body: { ...fix, label, note: note.trim() || null },
                }),
            );
            queryClient.setQueryData(queryKey, status);
        } finally {
            // After a lost response the session can be open, and the member has to see that.
            void queryClient.invalidateQueries({ queryKey });
        }
    };
}
