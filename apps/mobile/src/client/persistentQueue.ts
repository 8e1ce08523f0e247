import { createStore } from "zustand/vanilla";

import type { StorageArea, StoredFormat } from "../lib/storage";
import { createBatch } from "./batch";

const RETRY_DELAY_MS = 2_000;

export interface QueueEntry {
  /** Sent with every attempt, so that the server can detect a duplicate. */
  id: string;
  sessionId: string;
  /** A failed entry stays in the queue, and is skipped until it is retried or removed. */
  hasFailed: boolean;
  /** The reason for the failure, as text for the user. Null when the server gave none. */
  errorMessage: string | null;
}

export const PENDING_STATE = { hasFailed: false, errorMessage: null } as const;

/** "archived" is in the past tense, because the entry keeps its message after unarchiving. */
export function getFailureMessage({ code, message }: { code: string; message: string }): string {
  return code === "archived" ? "The session was archived." : message;
}

export type SendResult<Entry> =
  | { status: "sent" }
  /** The entry is sent again after RETRY_DELAY_MS, and blocks the later entries until then. */
  | { status: "retry" }
  | { status: "failed"; errorMessage: string | null; changes?: Partial<Entry> };

interface QueueOptions<Entry> {
  storage: StorageArea;
  format: StoredFormat<Entry[]>;
  signal: AbortSignal;
  /** While this returns false, entries wait for the next call of `sendPendingEntries`. */
  canSend: () => boolean;
  /** Must not reject. `signal` aborts when the entry is removed or failed, or the client is disposed. */
  sendEntry: (entry: Entry, signal: AbortSignal) => Promise<SendResult<Entry>>;
  /** Releases what a sent or removed entry holds outside the queue. */
  releaseEntry?: (entry: Entry) => Promise<void>;
}

/**
 * Writes that the server has not confirmed. An entry is stored before it is sent, sent only after
 * the entry before it, and retried with the same id, so it arrives once and in order.
 */
export function createPersistentQueue<Entry extends QueueEntry>(options: QueueOptions<Entry>) {
  const { storage, format, signal, canSend, sendEntry, releaseEntry } = options;
  const store = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  const retries = createBatch<string>(RETRY_DELAY_MS, signal, () => void sendPendingEntries());
  let lastWrite = Promise.resolve();
  let activeAttempt: { entryId: string; controller: AbortController } | undefined;

  signal.addEventListener("abort", () => activeAttempt?.controller.abort());

  function getEntries(): Entry[] {
    return store.getState().entries;
  }

  function setEntries(entries: Entry[]) {
    store.setState({ entries });
    lastWrite = storage.writeValue(format, entries);
  }

  function updateEntry(entryId: string, changes: Partial<Entry> | Partial<QueueEntry>) {
    setEntries(
      getEntries().map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    );
  }

  async function restoreEntries() {
    store.setState({ entries: await storage.readValue(format) });
  }

  /** Appends `entry`, replacing an entry with the same id. */
  function enqueueEntry(entry: Entry) {
    setEntries([...getEntries().filter(({ id }) => id !== entry.id), entry]);
    void sendPendingEntries();
  }

  /** Makes a failed entry pending again, at its current index. */
  function retryEntry(entryId: string) {
    updateEntry(entryId, PENDING_STATE);
    void sendPendingEntries();
  }

  function abortAttempt(entries: Entry[]) {
    if (entries.some(({ id }) => id === activeAttempt?.entryId)) activeAttempt?.controller.abort();
  }

  /** Removes the matching entries, and aborts the active attempt if it sends one of them. */
  async function removeEntries(predicate: (entry: Entry) => boolean) {
    const removed = getEntries().filter(predicate);
    if (removed.length === 0) return;
    setEntries(getEntries().filter((entry) => !removed.includes(entry)));
    abortAttempt(removed);
    if (releaseEntry) await Promise.allSettled(removed.map(releaseEntry));
  }

  function removeEntry(entryId: string): Promise<void> {
    return removeEntries(({ id }) => id === entryId);
  }

  /** Keeps the session's entries as failed, so that only a retry by the user sends them. */
  function failSessionEntries(sessionId: string, errorMessage: string) {
    const failed = getEntries().filter((entry) => entry.sessionId === sessionId);
    if (failed.length === 0) return;
    setEntries(
      getEntries().map((entry) =>
        failed.includes(entry) ? { ...entry, hasFailed: true, errorMessage } : entry,
      ),
    );
    abortAttempt(failed);
  }

  /** Resolves to undefined when the attempt was aborted, in which case its result is ignored. */
  async function attemptSend(entry: Entry): Promise<SendResult<Entry> | undefined> {
    const controller = new AbortController();
    activeAttempt = { entryId: entry.id, controller };
    await lastWrite;
    if (controller.signal.aborted) return undefined;
    const result = await sendEntry(entry, controller.signal);
    return controller.signal.aborted ? undefined : result;
  }

  async function sendPendingEntries() {
    while (!activeAttempt && !signal.aborted && canSend()) {
      const entry = getEntries().find(({ hasFailed }) => !hasFailed);
      if (!entry) return;
      const result = await attemptSend(entry);
      activeAttempt = undefined;
      if (result?.status === "retry") return retries.addValue(entry.id);
      if (result?.status === "sent") void removeEntry(entry.id);
      if (result?.status === "failed") {
        const { errorMessage, changes } = result;
        updateEntry(entry.id, { ...changes, hasFailed: true, errorMessage });
      }
    }
  }

  return {
    store,
    getEntries,
    restoreEntries,
    enqueueEntry,
    retryEntry,
    removeEntry,
    removeEntries,
    failSessionEntries,
    sendPendingEntries,
    isSending: (entryId: string) => activeAttempt?.entryId === entryId,
  };
}
