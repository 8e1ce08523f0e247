import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { ApiError, hasStatus, isRetryableStatus } from "../../../api/errors";
import type { FileItem } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import type { LocalFile, Uploads } from "../../../platform/types";
import { sendSavedFile } from "./sendSavedFile";

const STORAGE_KEY = "uploads";

export interface UploadDestination {
  sessionId: string;
  folderId?: string;
  replyToId?: string;
}

export interface Upload extends UploadDestination, Omit<LocalFile, "uri"> {
  /** Becomes the file's id, so the server recognizes a repeated request. */
  id: string;
  hasFailed: boolean;
  /** The server's reason, when it refused the file. */
  refusal?: string;
}

interface UploadQueueState {
  uploads: Upload[];
  active: { id: string; progress: number } | null;
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

function toFormFields({ id, name, folderId, replyToId }: Upload): Record<string, string> {
  return { id, name, ...(folderId && { folderId }), ...(replyToId && { replyToId }) };
}

function toFailure(error: unknown): Partial<Upload> {
  if (!(error instanceof ApiError) || isRetryableStatus(error.status)) return { hasFailed: true };
  // The folder was deleted, so a retry goes to the top level.
  const destination = "folderId" in error.fieldErrors && { folderId: undefined };
  return { hasFailed: true, refusal: error.message, ...destination };
}

/**
 * Files that the server has not confirmed. Each is stored before it is sent, and they are sent
 * one at a time, in order. An interrupted upload resumes at the next start; a failed one waits
 * for `retry`.
 */
export function createUploadQueue(client: Client, files: Uploads) {
  const store = createStore<UploadQueueState>(() => ({ uploads: [], active: null }));
  let restoration = Promise.resolve();
  let lastSave = Promise.resolve();
  let activeRequest: AbortController | undefined;

  function getUploads(): Upload[] {
    return store.getState().uploads;
  }

  function setUploads(uploads: Upload[]) {
    store.setState({ uploads });
    lastSave = client.unsentStorage.write(STORAGE_KEY, uploads).catch((error: unknown) => {
      console.warn("Failed to write the upload queue to storage", error);
    });
  }

  function updateUpload(id: string, changes: Partial<Upload>) {
    setUploads(getUploads().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  /** Removes the matching uploads and their saved files, and aborts the one in flight. */
  async function discardWhere(predicate: (upload: Upload) => boolean) {
    const discarded = getUploads().filter(predicate);
    if (discarded.length === 0) return;
    setUploads(getUploads().filter((upload) => !discarded.includes(upload)));
    if (discarded.some(({ id }) => id === store.getState().active?.id)) activeRequest?.abort();
    await Promise.allSettled(discarded.map(({ id }) => files.removeFile(id)));
  }

  function discard(id: string): Promise<void> {
    return discardWhere((upload) => upload.id === id);
  }

  /** An event or a sync can show that an upload arrived although its response did not. */
  function hasArrived({ id, sessionId }: Upload): boolean {
    const content = client.content.getContent(sessionId);
    return content !== undefined && (id in content.items.file || content.deletedIds.has(id));
  }

  async function sendUpload(upload: Upload, signal: AbortSignal) {
    const { id } = upload;
    try {
      await lastSave;
      const file = await sendSavedFile<FileItem>(client, files, {
        id,
        path: `/sessions/${upload.sessionId}/files`,
        mime: upload.mime,
        fields: toFormFields(upload),
        signal,
        onProgress(progress) {
          if (store.getState().active?.id === id) store.setState({ active: { id, progress } });
        },
      });
      client.content.mergeItem("file", file);
      // After a 401 the stored queue cannot be updated, so its saved files must stay too.
      if (!client.signal.aborted) await discard(id);
    } catch (error) {
      if (!signal.aborted) updateUpload(id, toFailure(error));
      if (hasStatus(error, 404)) await discardIfLost(upload.sessionId);
    }
  }

  async function flush() {
    while (!activeRequest && !client.signal.aborted) {
      const upload = getUploads().find(({ hasFailed }) => !hasFailed);
      if (!upload) return;
      activeRequest = new AbortController();
      store.setState({ active: { id: upload.id, progress: 0 } });
      await sendUpload(upload, activeRequest.signal);
      store.setState({ active: null });
      activeRequest = undefined;
    }
  }

  async function discardIfLost(sessionId: string) {
    // Without an answer from the server, the uploads are kept.
    const isLost = await client.sessions.refreshSession(sessionId).then(
      (session) => session === undefined,
      () => false,
    );
    if (isLost) await discardWhere((upload) => upload.sessionId === sessionId);
  }

  async function restore() {
    store.setState({ uploads: (await client.unsentStorage.read<Upload[]>(STORAGE_KEY)) ?? [] });
    // A session that was lost while the user was signed out reports no removal.
    for (const sessionId of new Set(getUploads().map((upload) => upload.sessionId))) {
      if (!client.sessions.getSession(sessionId)) void discardIfLost(sessionId);
    }
    await discardWhere(hasArrived);
    void flush();
  }

  /** Restores and resumes the queue. Returns a function that unsubscribes it from `client`. */
  function start(): () => void {
    restoration = restore();
    client.signal.addEventListener("abort", () => activeRequest?.abort());
    const unsubscribers = [
      client.content.store.subscribe(() => {
        if (!client.signal.aborted) void discardWhere(hasArrived);
      }),
      client.onSessionRemoved(({ id }) => void discardWhere(({ sessionId }) => sessionId === id)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Rejects if the phone cannot store a copy of `file`. */
  async function enqueue(file: LocalFile, destination: UploadDestination) {
    const id = randomUUID();
    await Promise.all([restoration, files.saveFile(id, file)]);
    if (client.signal.aborted) return files.removeFile(id);
    const { name, mime, sizeBytes } = file;
    setUploads([...getUploads(), { ...destination, id, name, mime, sizeBytes, hasFailed: false }]);
    void flush();
  }

  function retry(id: string) {
    updateUpload(id, { hasFailed: false, refusal: undefined });
    void flush();
  }

  /** Leaves the files of other users of this phone, whose sign-in may have expired. */
  async function discardAll() {
    await restoration;
    await discardWhere(() => true);
  }

  return { store, start, enqueue, retry, discard, discardAll };
}
