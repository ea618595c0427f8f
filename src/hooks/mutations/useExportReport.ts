import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { useServices } from '@/services/ServicesContext';
import type { ReportRange } from '@/utils/admin/reportRanges';
import { useApi } from '../useApi';

export function useExportReport(): UseMutationResult<void, Error, ReportRange> {
    const api = useApi();
    const { files } = useServices();
    return useMutation({
        async mutationFn(range: ReportRange) {
            await files.shareFile(
                await unwrapResponse(api.GET('/report/export', { params: { query: range } })),
            );
        },
    });
}
