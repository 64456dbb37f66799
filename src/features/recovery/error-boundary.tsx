import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './error-screen';

type ErrorBoundaryState = { hasError: boolean };

/** Expo Router's own boundary would replace the providers too, and with them the store to export. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
