import type { ReactElement } from 'react';

export function UnreadMessagesRow(): ReactElement | null {
    return null;
}
