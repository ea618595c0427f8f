import type { ReactElement, ReactNode } from 'react';

interface LockGateProps {
    children: ReactNode;
}

export function LockGate({ children }: LockGateProps): ReactElement {
    return <>{children}</>;
}
