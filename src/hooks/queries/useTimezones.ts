import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '../useApi';

/** The list comes from the server, because Hermes has no `Intl.supportedValuesOf('timeZone')`. */
export function useTimezones(): UseQueryResult<Schemas['TimezoneOption'][]> {
    const api = useApi();
    return useQuery({
        queryKey: ['timezones'],
        queryFn: async () => (await unwrapResponse(api.GET('/timezones'))).items,
        staleTime: Infinity,
        meta: { isPersisted: false },
    });
}
