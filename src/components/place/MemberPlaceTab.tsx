import type { ReactElement } from 'react';

interface MemberPlaceTabProps {
    memberId: string;
}

export function MemberPlaceTab(_props: MemberPlaceTabProps): ReactElement | null {
    return null;
}
