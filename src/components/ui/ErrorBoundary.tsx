import { Component, type ReactNode } from 'react';
import { CrashNotice } from './CrashNotice';

interface ErrorBoundaryProps {
    children: ReactNode;
}

interface ErrorBoundaryState {
    hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
    state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    render(): ReactNode {
        if (this.state.hasError) {
            return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
