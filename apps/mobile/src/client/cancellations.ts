import { getErrorMessage, hasStatus, isRetryableError } from "../api/errors";
import type { Api } from "../api/http";
import type { StorageArea, StoredFormat } from "../lib/storage";
import { createPersistentQueue, type QueueEntry, type SendResult } from "./persistentQueue";
import type { AppSocket } from "./socket";

/** `id` is that of a message or an upload. */
export type Cancellation = Pick<QueueEntry, "id" | "sessionId">;

const CANCELLATIONS_FORMAT: StoredFormat<QueueEntry[]> = {
  key: "cancellations",
  version: 1,
  defaultValue: [],
};

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
}

export async function sendCancellation(api: Api, { id, sessionId }: Cancellation): Promise<void> {
  await api.post("/sessions/{sessionId}/cancellations", { path: { sessionId }, body: { id } });
}

/**
 * Cancelled messages and uploads, which the server may have received and must then remove. An entry
 * that fails with an `errorMessage` stays posted. One without waits for its session to return.
 */
export function createCancellationQueue({ api, socket, storage, signal }: Dependencies) {
  async function sendEntry(entry: QueueEntry): Promise<SendResult<QueueEntry>> {
    try {
      await sendCancellation(api, entry);
      return { status: "sent" };
    } catch (error) {
      if (isRetryableError(error)) return { status: "retry" };
      const errorMessage = hasStatus(error, 404) ? null : getErrorMessage(error);
      return { status: "failed", errorMessage };
    }
  }

  return createPersistentQueue({
    storage,
    format: CANCELLATIONS_FORMAT,
    signal,
    canSend: () => socket.connected,
    sendEntry,
  });
}
