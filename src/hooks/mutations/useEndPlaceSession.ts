import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { endPlaceSession } from '@/outbox/operations/place';
import { useServices } from '@/services/ServicesContext';
import { useOutbox } from '../useOutbox';

export function useEndPlaceSession(): UseMutationResult<void, Error, string> {
    const outbox = useOutbox();
    const { haptics } = useServices();
    return useMutation({
        mutationFn: (placeSessionId) => outbox.enqueue(endPlaceSession, { placeSessionId }),
        onSuccess: () => haptics.playSuccess(),
    });
}
