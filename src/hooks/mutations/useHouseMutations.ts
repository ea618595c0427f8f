import type { UseMutationResult } from '@tanstack/react-query';
import { useAdminMutation } from './useAdminMutation';

export function useCreateHouse(): UseMutationResult<unknown, Error, string> {
    return useAdminMutation((api, name: string) => api.POST('/houses', { body: { name } }));
}

export function useRenameHouse(houseId: string): UseMutationResult<unknown, Error, string> {
    return useAdminMutation((api, name: string) =>
        api.PATCH('/houses/{houseId}', { params: { path: { houseId } }, body: { name } }),
    );
}

export function useDeleteHouse(houseId: string): UseMutationResult<unknown, Error, void> {
    return useAdminMutation((api) =>
        api.DELETE('/houses/{houseId}', { params: { path: { houseId } } }),
    );
}
