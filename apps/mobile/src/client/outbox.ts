import { createStore } from "zustand/vanilla";

import { isRetryableStatus } from "../api/errors";
import { REQUEST_TIMEOUT_MS } from "../api/http";
import type { Message } from "../api/types";
import { createBatch } from "./batch";
import type { AppSocket, OutgoingMessage } from "./socket";
import type { StorageArea } from "./storage";

const STORAGE_KEY = "outbox";
const RETRY_DELAY_MS = 2_000;

export interface OutboxEntry {
  message: OutgoingMessage;
  queuedAt: string;
  /** The server's reason for refusing the message. Null while it is still being sent. */
  refusal: string | null;
}

interface Dependencies {
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
  onDelivered: (message: Message) => void;
  onUnauthorized: () => void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/**
 * Messages that the server has not acknowledged. Each is stored before it is sent, sent only after
 * the one before it, and retried with the same id, so it arrives once and in order.
 */
export function createOutbox({
  socket,
  storage,
  signal,
  onDelivered,
  onUnauthorized,
}: Dependencies) {
  const store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const retries = createBatch<string>(RETRY_DELAY_MS, signal, () => void flush());
  let lastSave = Promise.resolve();
  let isFlushing = false;

  function getEntries(): OutboxEntry[] {
    return store.getState().entries;
  }

  function setEntries(entries: OutboxEntry[]) {
    store.setState({ entries });
    lastSave = storage.write(STORAGE_KEY, entries).catch((error: unknown) => {
      // A full disk must not also stop delivery.
      console.warn("Failed to write the outbox to storage", error);
    });
  }

  async function restore() {
    store.setState({ entries: (await storage.read<OutboxEntry[]>(STORAGE_KEY)) ?? [] });
  }

  /** Adds the message at the end of the queue, replacing an entry with the same id. */
  function enqueueMessage(message: OutgoingMessage) {
    const others = getEntries().filter((entry) => entry.message.id !== message.id);
    setEntries([...others, { message, queuedAt: new Date().toISOString(), refusal: null }]);
    void flush();
  }

  function removeWhere(predicate: (message: OutgoingMessage) => boolean) {
    const remaining = getEntries().filter(({ message }) => !predicate(message));
    if (remaining.length < getEntries().length) setEntries(remaining);
  }

  function removeMessage(messageId: string) {
    removeWhere(({ id }) => id === messageId);
  }

  function removeSession(sessionId: string) {
    removeWhere((message) => message.sessionId === sessionId);
  }

  function recordRefusal(messageId: string, refusal: string) {
    setEntries(
      getEntries().map((entry) => (entry.message.id === messageId ? { ...entry, refusal } : entry)),
    );
  }

  /** Resolves to false when the message must be sent again. */
  async function sendMessage(message: OutgoingMessage): Promise<boolean> {
    const ack = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck("message:send", message)
      .catch(() => undefined);
    if (ack?.message) {
      onDelivered(ack.message);
      removeMessage(message.id);
      return true;
    }
    if (!ack?.error || isRetryableStatus(ack.error.status)) return false;
    if (ack.error.status === 401) {
      onUnauthorized();
      return false;
    }
    recordRefusal(message.id, ack.error.message);
    return true;
  }

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    try {
      while (socket.connected && !signal.aborted) {
        const entry = getEntries().find(({ refusal }) => refusal === null);
        if (!entry) return;
        await lastSave;
        if (!(await sendMessage(entry.message))) return retries.add(entry.message.id);
      }
    } finally {
      isFlushing = false;
    }
  }

  return { store, restore, enqueueMessage, removeMessage, removeSession, flush };
}
