import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { ErrorState } from "./ErrorState";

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
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  // At the root of the app, nothing behind the fallback is themed.
  fallback: { flex: 1, backgroundColor: colors.background },
}));
