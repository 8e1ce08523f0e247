import { isRetryableStatus } from "../api/errors";
import { REQUEST_TIMEOUT_MS } from "../api/http";
import type { Message } from "../api/types";
import type { StorageArea, StoredFormat } from "../lib/storage";
import {
  createPersistentQueue,
  getFailureMessage,
  PENDING_STATE,
  type QueueEntry,
  type SendResult,
} from "./persistentQueue";
import type { AppSocket, OutgoingMessage } from "./socket";

/** A stored type: a change to it needs a new version and a migration in OUTBOX_FORMAT. */
export interface OutboxEntry extends QueueEntry {
  message: OutgoingMessage;
  queuedAt: string;
}

interface OutboxEntryV1 {
  message: OutgoingMessage;
  queuedAt: string;
  refusal: string | null;
}

const OUTBOX_FORMAT: StoredFormat<OutboxEntry[]> = {
  key: "outbox",
  version: 2,
  defaultValue: [],
  isIrreplaceable: true,
  migrations: {
    1: (entries: OutboxEntryV1[]) =>
      entries.map(({ message, queuedAt, refusal: errorMessage }) => ({
        ...createEntry(message, queuedAt),
        hasFailed: errorMessage !== null,
        errorMessage,
      })),
  },
};

function createEntry(message: OutgoingMessage, queuedAt: string): OutboxEntry {
  return { id: message.id, sessionId: message.sessionId, message, queuedAt, ...PENDING_STATE };
}

interface Dependencies {
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
  onDelivered: (message: Message) => void;
  onUnauthorized: () => void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Messages that the server has not acknowledged. Each is retried until the server answers. */
export function createOutbox(dependencies: Dependencies) {
  const { socket, storage, signal, onDelivered, onUnauthorized } = dependencies;

  async function sendEntry({ message }: OutboxEntry): Promise<SendResult<OutboxEntry>> {
    const ack = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck("message:send", message)
      .catch(() => undefined);
    if (ack?.message) {
      onDelivered(ack.message);
      return { status: "sent" };
    }
    if (!ack?.error || isRetryableStatus(ack.error.status)) return { status: "retry" };
    if (ack.error.status === 401) {
      onUnauthorized();
      return { status: "retry" };
    }
    return { status: "failed", errorMessage: getFailureMessage(ack.error) };
  }

  const queue = createPersistentQueue({
    storage,
    format: OUTBOX_FORMAT,
    signal,
    canSend: () => socket.connected,
    sendEntry,
  });

  /** Appends `message` to the queue, replacing an entry with the same id. */
  function enqueueMessage(message: OutgoingMessage) {
    queue.enqueueEntry(createEntry(message, new Date().toISOString()));
  }

  return { ...queue, enqueueMessage };
}
