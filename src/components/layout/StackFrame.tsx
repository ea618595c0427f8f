import type { ReactElement, ReactNode } from 'react';
import { OfflineBanner } from './OfflineBanner';
import { SafeAreaFrame } from './SafeAreaFrame';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface StackFrameProps extends StackHeaderProps {
    /** The frame does not scroll: pass a `ScrollContent` or a `PagedList`. */
    children: ReactNode;
}

export function StackFrame({ children, ...headerProps }: StackFrameProps): ReactElement {
    return (
        <SafeAreaFrame>
            <StackHeader {...headerProps} />
            <OfflineBanner />
            {children}
        </SafeAreaFrame>
    );
}
