import type { ReactNode } from 'react';

interface PersonDeletionRowsProps {
    userId: string;
    isDeactivated: boolean;
}

export function PersonDeletionRows(_props: PersonDeletionRowsProps): ReactNode {
    return null;
}
