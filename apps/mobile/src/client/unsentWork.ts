import { createStore } from "zustand/vanilla";

import type { Api } from "../api/http";
import type { StorageArea } from "../lib/storage";
import type { Uploads } from "../platform/types";
import { createCancellationQueue, type Cancellation } from "./cancellations";
import { createToggleQueue } from "./checklistToggles";
import type { ContentCache } from "./contentCache";
import { createDrafts } from "./drafts";
import type { SendSavedFile } from "./fileSender";
import { createOutbox } from "./outbox";
import { PENDING_STATE, type QueueEntry } from "./persistentQueue";
import type { SessionList } from "./sessionList";
import type { AppSocket } from "./socket";
import { createTaskQueue } from "./taskQueue";
import { createUnsentNames } from "./unsentNames";
import { createUploadQueue } from "./uploadQueue";
import type { UserDirectory } from "./userDirectory";

/** Read when the session has returned. Until then, the Unsent work screen gives the reason. */
const LOST_SESSION_MESSAGE = "The session wasn't available.";

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: StorageArea;
  cacheStorage: StorageArea;
  signal: AbortSignal;
  sessions: SessionList;
  content: ContentCache;
  users: UserDirectory;
  uploadFiles: Uploads;
  sendSavedFile: SendSavedFile;
  onUnauthorized: () => void;
}

/** What the user wrote or attached and the server has not confirmed. Only the user discards it. */
export function createUnsentWork(dependencies: Dependencies) {
  const { socket, storage, signal, sessions, content } = dependencies;
  const drafts = createDrafts(storage, signal);
  const outbox = createOutbox({
    ...dependencies,
    onDelivered: (message) => content.mergeItem("message", message),
  });
  const uploads = createUploadQueue(dependencies);
  const cancellations = createCancellationQueue(dependencies);
  const toggles = createToggleQueue(dependencies);
  const taskQueue = createTaskQueue(dependencies);
  const queues = [cancellations, outbox, uploads, toggles, taskQueue];
  const names = createUnsentNames({ ...dependencies, drafts, outbox, uploads, taskQueue });
  /** The stored text, by storage key, of unsent work that is corrupt or from a newer app. */
  const backupStore = createStore<Readonly<Record<string, string>>>(() => ({}));

  /** Call it before the cache is restored, which drops an outdated cache with its names. */
  async function restoreWork() {
    await Promise.all([drafts.restoreDrafts(), ...queues.map((queue) => queue.restoreEntries())]);
    await names.restoreNames();
    backupStore.setState(await storage.readBackups());
  }

  /** An event or a sync can deliver the item of an entry whose response was lost. */
  function isDelivered({ id, sessionId }: QueueEntry): boolean {
    const cached = content.getContent(sessionId);
    if (!cached) return false;
    return (
      id in cached.items.message || id in cached.items.file || cached.deletionRevisions.has(id)
    );
  }

  function removeDeliveredEntries() {
    // A disposed client cannot update the stored queue, so the saved files must stay too.
    if (signal.aborted) return;
    void outbox.removeEntries(isDelivered);
    void uploads.removeEntries(isDelivered);
  }

  /** Call it once, after the cache is restored and before the socket connects. */
  function startSending() {
    names.trackNames();
    removeDeliveredEntries();
    content.store.subscribe(removeDeliveredEntries);
    socket.on("connect", () => queues.forEach((queue) => void queue.sendPendingEntries()));
  }

  /** Removes a message or an upload from its queue, and from the session if it has been posted. */
  function cancelEntry({ id, sessionId }: Cancellation) {
    // Stored first, so that no state between the two writes leaves the item posted.
    cancellations.enqueueEntry({ id, sessionId, ...PENDING_STATE });
    void outbox.removeEntry(id);
    void uploads.removeEntry(id);
  }

  function handleSessionRemoved(sessionId: string) {
    outbox.failSessionEntries(sessionId, LOST_SESSION_MESSAGE);
    uploads.failSessionEntries(sessionId, LOST_SESSION_MESSAGE);
    taskQueue.failSessionEntries(sessionId, LOST_SESSION_MESSAGE);
  }

  function handleSessionsAdded() {
    for (const { id, sessionId, hasFailed } of cancellations.getEntries()) {
      if (hasFailed && sessions.getSession(sessionId)) cancellations.retryEntry(id);
    }
  }

  async function discardBackups() {
    await storage.removeKeys(Object.keys(backupStore.getState()));
    backupStore.setState({}, true);
  }

  return {
    drafts,
    outbox,
    uploads,
    cancellations,
    toggles,
    taskQueue,
    nameStore: names.store,
    copySessionName: names.copySessionName,
    backupStore,
    restoreWork,
    startSending,
    cancelEntry,
    handleSessionRemoved,
    handleSessionsAdded,
    discardBackups,
  };
}
