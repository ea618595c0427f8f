import type { Schemas } from '@/api/types';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
    member: 'Member',
    coach: 'Coach',
    house_manager: 'House manager',
    admin: 'Administrator',
};
