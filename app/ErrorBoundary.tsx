import { Component, type ReactNode } from 'react';

import type { ErrorReporter } from '@/platform/errors/ErrorReporter';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.errorReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
