import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/services/ServicesContext';

/** A mutation without a result, so that the exported text enters no cache. */
export function useExportData(): UseMutationResult<void, Error, void> {
    const api = useApi();
    const { files } = useServices();
    return useMutation({
        mutationFn: async () => files.shareFile(await unwrapResponse(api.GET('/me/export'))),
    });
}
