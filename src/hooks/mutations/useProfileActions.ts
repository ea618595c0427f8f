import { unwrapResponse } from '@/api/client';
import type { CurrentUser, User } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { useServices } from '@/services/ServicesContext';
import { createLockStorage } from '@/session/lock/lockStorage';
import { useUserSession } from '../useUserSession';

interface ProfileActions {
    changeName: (displayName: string) => Promise<void>;
    changeEmail: (body: { email: string; password: string }) => Promise<void>;
    changePassword: (body: { currentPassword: string; newPassword: string }) => Promise<void>;
    signOutOtherDevices: () => Promise<void>;
}

export function useProfileActions(): ProfileActions {
    const services = useServices();
    const { api, queryClient, userId } = useUserSession();

    async function storeUser(user: User): Promise<void> {
        const queryKey = queryKeys.forResource('me');
        // A response that is still in flight would restore the earlier values.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<CurrentUser>(
            queryKey,
            (current) => current && { ...current, user },
        );
        void queryClient.invalidateQueries({ queryKey: queryKeys.forResource('people') });
    }

    return {
        async changeName(displayName) {
            await storeUser(await unwrapResponse(api.PATCH('/me', { body: { displayName } })));
        },
        async changeEmail(body) {
            await storeUser(await unwrapResponse(api.PUT('/me/email', { body })));
        },
        async changePassword(body) {
            await api.PUT('/me/password', { body });
            await createLockStorage(services).refreshVerifier(userId, body.newPassword);
        },
        async signOutOtherDevices() {
            await api.POST('/auth/logout-others');
        },
    };
}
