import { createContext, use, useEffect, useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import { createUploadQueue, type Upload, type UploadQueue } from "./uploads/uploadQueue";

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function UploadsProvider({ children }: { children: ReactNode }) {
  const client = useClient();
  const { uploads } = useServices();
  const queue = useMemo(() => createUploadQueue(client, uploads), [client, uploads]);
  useEffect(() => queue.start(), [queue]);
  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (!queue) throw new Error("useUploadQueue requires an UploadsProvider ancestor");
  return queue;
}

/** A session's unfinished uploads, oldest first. Progress does not change the result. */
export function useSessionUploads(sessionId: string): Upload[] {
  return useStore(
    useUploadQueue().store,
    useShallow(({ uploads }) => uploads.filter((upload) => upload.sessionId === sessionId)),
  );
}

/** The uploads that signing out would lose. */
export function useUnsentUploads(): { count: number; discardAll: () => Promise<void> } {
  const { store, discardAll } = useUploadQueue();
  return { count: useStore(store, ({ uploads }) => uploads.length), discardAll };
}
