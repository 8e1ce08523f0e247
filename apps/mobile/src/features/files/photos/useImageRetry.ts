import { useState } from "react";

import { useIsOffline } from "../../../client/hooks/useClient";

/** Props for an Image: `key` remounts it after a failed load, as soon as the app is online. */
export function useImageRetry(fileId: string): { key: string; onError: () => void } {
  const isOffline = useIsOffline();
  const [failedId, setFailedId] = useState<string>();
  return {
    key: failedId === fileId && !isOffline ? "retry" : "initial",
    onError: () => setFailedId(fileId),
  };
}
