import { ApiError } from '@/api/errors';
import type { IconName } from '@/components/ui/Icon';

interface LinkProblem {
    icon: IconName;
    title: string;
    message: string;
}

const PROBLEMS_BY_CODE: Record<string, LinkProblem> = {
    invite_expired: {
        icon: 'time-outline',
        title: 'This invite has expired',
        message: 'Invites last 7 days. Ask your program to send you a new one.',
    },
    invite_revoked: {
        icon: 'close-circle-outline',
        title: 'This invite was withdrawn',
        message: 'It may have been replaced. Look for a newer email, or ask your program.',
    },
    invite_used: {
        icon: 'checkmark-circle-outline',
        title: 'This invite has been used',
        message:
            'If that was you, sign in with your email and password. If it wasn’t, tell your program.',
    },
    invite_unknown: {
        icon: 'link-outline',
        title: 'We can’t find this invite',
        message: 'Check that you have the whole link, or ask your program for a new one.',
    },
    reset_link_invalid: {
        icon: 'time-outline',
        title: 'This link no longer works',
        message: 'A reset link works once, within an hour. We can send you a new one.',
    },
};

/** Explains why a link is unusable, or returns undefined when `error` says nothing about it. */
export function getLinkProblem(error: unknown): LinkProblem | undefined {
    return error instanceof ApiError ? PROBLEMS_BY_CODE[error.code] : undefined;
}
