import { Component, type ReactNode } from "react";

import { ErrorState } from "./ErrorState";

/** Replaces a subtree that threw while rendering. Retry mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        message="Threadwork couldn't show this screen."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
