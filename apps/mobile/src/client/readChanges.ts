import { isRetryableError } from "../api/errors";
import { LIMITS } from "../api/generated/limits";
import type { Api } from "../api/http";
import type { StorageArea, StoredFormat } from "../lib/storage";
import { createBatch } from "./batch";
import {
  createPersistentQueue,
  PENDING_STATE,
  type QueueEntry,
  type SendResult,
} from "./persistentQueue";
import type { AppSocket } from "./socket";
import type { ReadChange } from "./summary";

type Entry = QueueEntry & ReadChange;

/** An open chat moves its marker with every message, and reports it at most this often. */
export const MARKER_INTERVAL_MS = 5000;

const READ_CHANGES_FORMAT: StoredFormat<Entry[]> = {
  key: "readChanges",
  version: 1,
  defaultValue: [],
};

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
  onSent: (sessionId: string) => void;
}

/** Returns one change with the effect of both, or undefined if there is none. */
function combineChanges(previous: ReadChange, next: ReadChange): ReadChange | undefined {
  if (previous.type !== "seen" || next.type !== "seen") return undefined;
  if (previous.sessionId !== next.sessionId || previous.version !== next.version) return undefined;
  const mentionSequences = [...previous.mentionSequences, ...next.mentionSequences];
  if (mentionSequences.length > LIMITS.unreadMentions) return undefined;
  return { ...next, sequence: Math.max(previous.sequence, next.sequence), mentionSequences };
}

function onlyMovesMarker(change: ReadChange): boolean {
  return change.type === "seen" && change.mentionSequences.length === 0;
}

/** Changes of the read state that the server has not confirmed, in the order they were made. */
export function createReadChangeQueue({ api, socket, storage, signal, onSent }: Dependencies) {
  /** The session whose marker was sent in the current interval. */
  let throttledSessionId: string | undefined;
  const intervals = createBatch(MARKER_INTERVAL_MS, signal, () => {
    throttledSessionId = undefined;
    void queue.sendPendingEntries();
  });

  function canSend(): boolean {
    const isThrottled = (entry: Entry) =>
      entry.sessionId === throttledSessionId && onlyMovesMarker(entry);
    return socket.connected && !queue.getEntries().every(isThrottled);
  }

  async function sendEntry(entry: Entry): Promise<SendResult<Entry>> {
    const { sessionId, sequence, version } = entry;
    const path = { sessionId };
    try {
      if (entry.type === "unread") {
        await api.post("/sessions/{sessionId}/unread", { path, body: { sequence, version } });
      } else {
        const mentionSequences = entry.type === "seen" ? entry.mentionSequences : undefined;
        const body = { sequence, version, mentionSequences };
        await api.post("/sessions/{sessionId}/read", { path, body });
      }
    } catch (error) {
      // A rejected change is dropped, and the next sync restores the server's state.
      if (isRetryableError(error)) return { status: "retry" };
    }
    throttledSessionId = sessionId;
    intervals.addValue(sessionId);
    onSent(sessionId);
    return { status: "sent" };
  }

  const queue = createPersistentQueue({
    storage,
    format: READ_CHANGES_FORMAT,
    signal,
    canSend,
    sendEntry,
  });

  function enqueueChange(change: ReadChange) {
    const entries = queue.getEntries();
    const last = entries.at(-1);
    // An entry in flight is removed when its request ends, so it is never replaced.
    const combined = last && !queue.isSending(last.id) ? combineChanges(last, change) : undefined;
    const id = String(Number(last?.id ?? 0) + (combined ? 0 : 1));
    queue.enqueueEntry({ ...(combined ?? change), id, ...PENDING_STATE });
  }

  /** Sends a marker that waits for the end of its interval. */
  const flushChanges = intervals.flushValues;

  return { ...queue, enqueueChange, flushChanges };
}
