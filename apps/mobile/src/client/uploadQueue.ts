import { createStore } from "zustand/vanilla";

import { ApiError, isRetryableStatus, isUnreachable } from "../api/errors";
import type { FileItem } from "../api/types";
import type { StorageArea, StoredFormat } from "../lib/storage";
import type { LocalFile, Uploads } from "../platform/types";
import type { ContentCache } from "./contentCache";
import type { SendSavedFile } from "./fileSender";
import {
  createPersistentQueue,
  getFailureMessage,
  PENDING_STATE,
  type QueueEntry,
  type SendResult,
} from "./persistentQueue";
import type { AppSocket } from "./socket";

/** The server's disk is full. Unlike that of other server errors, its message helps the user. */
const INSUFFICIENT_STORAGE_STATUS = 507;

export interface UploadDestination {
  sessionId: string;
  folderId?: string;
  replyToId?: string;
}

/** A stored type: a change to it needs a new version and a migration in UPLOADS_FORMAT. */
export interface Upload extends QueueEntry, UploadDestination {
  name: string;
  mime: string;
  sizeBytes: number;
}

type UploadV1 = Omit<Upload, "errorMessage"> & { refusal?: string };

const UPLOADS_FORMAT: StoredFormat<Upload[]> = {
  key: "uploads",
  version: 2,
  defaultValue: [],
  isIrreplaceable: true,
  migrations: {
    1: (uploads: UploadV1[]) =>
      uploads.map(({ refusal: errorMessage = null, ...upload }) => ({ ...upload, errorMessage })),
  },
};

interface Dependencies {
  storage: StorageArea;
  signal: AbortSignal;
  socket: AppSocket;
  content: ContentCache;
  uploadFiles: Uploads;
  sendSavedFile: SendSavedFile;
}

function toFormFields({ id, name, folderId, replyToId }: Upload): Record<string, string> {
  return { id, name, ...(folderId && { folderId }), ...(replyToId && { replyToId }) };
}

function toFailedResult(error: unknown): SendResult<Upload> {
  const hasReason =
    error instanceof ApiError &&
    (!isRetryableStatus(error.status) || error.status === INSUFFICIENT_STORAGE_STATUS);
  if (!hasReason) return { status: "failed", errorMessage: null };
  // An error on `folderId` means that the folder was deleted, so a retry targets the top level.
  const changes = "folderId" in error.fieldErrors ? { folderId: undefined } : {};
  return { status: "failed", errorMessage: getFailureMessage(error), changes };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/**
 * Files that the server has not confirmed. An upload waits while the phone is offline or the app is
 * closed. One that fails online waits for `retryEntry`, because every attempt sends the whole file.
 */
export function createUploadQueue(dependencies: Dependencies) {
  const { storage, signal, socket, content, uploadFiles, sendSavedFile } = dependencies;
  /** The upload in flight, with its progress from 0 to 1. */
  const progressStore = createStore<{ uploadId: string | null; progress: number }>(() => ({
    uploadId: null,
    progress: 0,
  }));

  /** The uploads whose last request had no response, while the socket still seemed connected. */
  const unansweredIds = new Set<string>();

  async function sendEntry(upload: Upload, signal: AbortSignal): Promise<SendResult<Upload>> {
    const { id, sessionId, mime } = upload;
    unansweredIds.delete(id);
    progressStore.setState({ uploadId: id, progress: 0 });
    try {
      const file = await sendSavedFile<FileItem>({
        id,
        path: `/sessions/${sessionId}/files`,
        mime,
        fields: toFormFields(upload),
        signal,
        onProgress(progress) {
          if (progressStore.getState().uploadId === id) progressStore.setState({ progress });
        },
      });
      content.mergeItem("file", file);
      return { status: "sent" };
    } catch (error) {
      if (isUnreachable(error) && !socket.connected) return { status: "retry" };
      if (isUnreachable(error) && !signal.aborted) unansweredIds.add(id);
      return toFailedResult(error);
    } finally {
      progressStore.setState({ uploadId: null });
    }
  }

  const queue = createPersistentQueue({
    storage,
    format: UPLOADS_FORMAT,
    signal,
    canSend: () => socket.connected,
    sendEntry,
    releaseEntry: ({ id }) => uploadFiles.removeFile(id),
  });

  // A request can fail before the socket detects that the network is down. Its upload then waits too.
  socket.on("disconnect", () => {
    for (const { id, errorMessage } of queue.getEntries()) {
      if (unansweredIds.has(id) && errorMessage === null) queue.retryEntry(id);
    }
    unansweredIds.clear();
  });

  /** `id` becomes the file's id. Rejects if the phone cannot store a copy of `file`. */
  async function enqueueFile(id: string, file: LocalFile, destination: UploadDestination) {
    await uploadFiles.saveFile(id, file);
    if (signal.aborted) return uploadFiles.removeFile(id);
    const { name, mime, sizeBytes } = file;
    queue.enqueueEntry({ ...destination, id, name, mime, sizeBytes, ...PENDING_STATE });
  }

  /** Leaves the files of the phone's other users, whose sign-in may have expired. */
  function removeAllEntries(): Promise<void> {
    return queue.removeEntries(() => true);
  }

  return { ...queue, progressStore, enqueueFile, removeAllEntries };
}
