import { useDeletionRequests } from './useDeletionRequests';

export function useDeletionRequestCount(): number {
    return useDeletionRequests().data?.pages[0]?.totalCount ?? 0;
}
