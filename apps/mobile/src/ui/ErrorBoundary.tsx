import { Component, createContext, type ContextType, type ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { ErrorState } from "./ErrorState";

/**
 * Returns whether any enclosing ErrorBoundary has caught an error. An effect's cleanup calls it to
 * distinguish a render error from an ordinary unmount.
 */
export const HasRenderErrorContext = createContext<() => boolean>(() => false);

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.fallback}>
      <ErrorState message="Threadwork couldn't show this screen." onRetry={onRetry} />
    </View>
  );
}

/** Replaces a subtree that threw while rendering. Retry mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static contextType = HasRenderErrorContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  hasRenderError = (): boolean => {
    const hasOuterRenderError = this.context as ContextType<typeof HasRenderErrorContext>;
    return this.state.hasError || hasOuterRenderError();
  };

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return (
      <HasRenderErrorContext value={this.hasRenderError}>
        {this.props.children}
      </HasRenderErrorContext>
    );
  }
}

const useStyles = createStyles(({ colors }) => ({
  // At the root of the app, nothing behind the fallback is themed.
  fallback: { flex: 1, backgroundColor: colors.background },
}));
