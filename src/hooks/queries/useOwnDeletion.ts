import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { getOwnDeletionOptions, type OwnDeletion } from '@/query/privacyQueries';

export function useOwnDeletion(): UseQueryResult<OwnDeletion> {
    return useQuery(getOwnDeletionOptions(useApi()));
}
