import { Image, type ImageProps, type ImageSource } from "expo-image";
import { useEffect, useState } from "react";

import { useIsOffline } from "../client/hooks/useClient";
import { createStyles } from "../theme/createStyles";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ImageState {
  uri: ImageSource["uri"];
  status: "loading" | "loaded" | "failed";
  retryCount: number;
}

interface RetryingImageProps extends Omit<ImageProps, "source" | "onLoad" | "onError"> {
  source: ImageSource;
  onStatusChange?: (status: "loaded" | "failed") => void;
}

/**
 * Fills its parent. Once loaded it is opaque, so the parent's placeholder never shows through.
 * A failed load is retried with exponential backoff while the app is online.
 */
export function RetryingImage({ source, onStatusChange, style, ...props }: RetryingImageProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { uri } = source;
  const [state, setState] = useState<ImageState>({ uri, status: "loading", retryCount: 0 });
  // Lists recycle this component for another `source`.
  if (state.uri !== uri) setState({ uri, status: "loading", retryCount: 0 });

  useEffect(() => {
    if (state.status !== "failed" || isOffline) return;
    const timer = setTimeout(
      () => setState({ ...state, status: "loading", retryCount: state.retryCount + 1 }),
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** state.retryCount, MAX_RETRY_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [state, isOffline]);

  function setStatus(status: "loaded" | "failed") {
    setState((current) => (current.uri === uri ? { ...current, status } : current));
    onStatusChange?.(status);
  }

  return (
    <Image
      // Only a remount makes expo-image request the same source again.
      key={state.retryCount}
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      accessibilityIgnoresInvertColors
      onLoad={() => setStatus("loaded")}
      onError={() => setStatus("failed")}
      style={[styles.image, state.status === "loaded" && styles.backdrop, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  backdrop: { backgroundColor: colors.imageBackdrop },
}));
