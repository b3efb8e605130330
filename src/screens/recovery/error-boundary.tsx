import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** `resetBoundary` renders the children again. */
  renderFallback: (error: unknown, resetBoundary: () => void) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  error?: unknown;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(this.state.error, () => this.setState({ hasError: false }));
  }
}
