import type { ReactElement } from 'react';

interface CreateSheetProps {
    isVisible: boolean;
    onClose: () => void;
}

export function CreateSheet(_props: CreateSheetProps): ReactElement | null {
    return null;
}
