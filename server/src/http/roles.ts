import type { UserRole } from '../db/generatedTypes.ts';

export const MEMBER_ROLES: readonly UserRole[] = ['member'];
export const ADMIN_ROLES: readonly UserRole[] = ['admin'];
export const STAFF_ROLES: readonly UserRole[] = ['coach', 'house_manager', 'admin'];
export const ALL_ROLES: readonly UserRole[] = [...MEMBER_ROLES, ...STAFF_ROLES];
