import { Component, type ReactNode } from 'react';

import { LoadErrorState } from '../components/LoadErrorState';
import type { ErrorReporter } from '../ports/ErrorReporter';
import { Screen } from '../ui/Screen';

interface ErrorBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

/** Keeps a rendering error from ending the process, and with it a running recording. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.errorReporter.report(error, 'render');
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen list>
        <LoadErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
