import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { createAuthHeaders } from "../../api/http";
import { useClient } from "./useClient";

/** An authorized image source for a path on our server. The token goes to no other host. */
export function useImageSource(path: string | null | undefined): ImageSource | null {
  const { serverUrl, token } = useClient();
  return useMemo(
    () => (path ? { uri: serverUrl + path, headers: createAuthHeaders(token) } : null),
    [path, serverUrl, token],
  );
}
