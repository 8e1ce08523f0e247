import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Upload } from "../uploadQueue";
import { useClient } from "./useClient";

/** A session's unfinished uploads, oldest first. Progress does not change the result. */
export function useSessionUploads(sessionId: string): Upload[] {
  return useStore(
    useClient().uploads.store,
    useShallow(({ entries }) => entries.filter((upload) => upload.sessionId === sessionId)),
  );
}

/** From 0 to 1, or null while the upload is not in flight. */
export function useUploadProgress(id: string): number | null {
  return useStore(useClient().uploads.progressStore, ({ uploadId, progress }) =>
    uploadId === id ? progress : null,
  );
}
