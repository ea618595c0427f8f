import { getErrorMessage } from '../errorMessages';

const ADMIN_MESSAGES = {
    email_taken: 'Someone in your program already has this email. Look for them in People.',
    handover_required: 'They coach members. Choose who takes over.',
    house_name_taken: 'You already have a house with this name.',
    house_not_empty: 'Someone is still in this house. Move them first.',
    invite_used: 'This invite has already been accepted, or the account was deactivated.',
    last_admin:
        'A program needs an active administrator. Make someone else an administrator first.',
    role_change_refused: 'An account can’t change between member and staff.',
};

/** Undefined when there is no `error`. */
export function getAdminErrorMessage(error: unknown): string | undefined {
    return error ? getErrorMessage(error, ADMIN_MESSAGES) : undefined;
}
