import type { ReactNode } from 'react';
import { useIsMinimalLayout } from '@/theme';

interface DecorationProps {
    children: ReactNode;
}

/** Wraps an icon or avatar that repeats the adjacent text. Very large text takes its width. */
export function Decoration({ children }: DecorationProps): ReactNode {
    return useIsMinimalLayout() ? null : children;
}
