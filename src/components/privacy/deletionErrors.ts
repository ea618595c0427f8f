export const DELETION_ERROR_MESSAGES = {
    last_admin: 'Your program needs an administrator. Make someone else one first.',
    user_not_deactivated: 'This person is active again, so only they can ask for deletion.',
    not_found: 'This was already cancelled or completed.',
};
