import type { ReactElement } from 'react';

interface CommentListProps {
    memberId: string;
    checkInId: string;
}

export function CommentList(_props: CommentListProps): ReactElement | null {
    return null;
}
