import { getErrorMessage, hasStatus, isRetryableError } from "../api/errors";
import type { Api } from "../api/http";
import type { StorageArea, StoredFormat } from "../lib/storage";
import type { ContentCache } from "./contentCache";
import {
  createPersistentQueue,
  PENDING_STATE,
  type QueueEntry,
  type SendResult,
} from "./persistentQueue";
import type { AppSocket } from "./socket";

/**
 * `id` is that of the checklist item. A stored type: a change to it needs a new version and a
 * migration in TOGGLES_FORMAT.
 */
export interface ToggleEntry extends QueueEntry {
  checklistId: string;
  done: boolean;
  /** Names the item in a rejection, when the cache may no longer have it. */
  text: string;
}

const TOGGLES_FORMAT: StoredFormat<ToggleEntry[]> = {
  key: "checklistToggles",
  version: 1,
  defaultValue: [],
};

const NOT_FOUND_MESSAGE = "It was deleted, or you no longer have access.";

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
  content: ContentCache;
}

/** Unconfirmed changes to the `done` field of checklist items, at most one for each item. */
export function createToggleQueue({ api, socket, storage, signal, content }: Dependencies) {
  async function sendEntry(entry: ToggleEntry): Promise<SendResult<ToggleEntry>> {
    const { id: itemId, checklistId, done } = entry;
    try {
      const options = { path: { checklistId, itemId }, body: { done } };
      const checklist = await api.patch("/checklists/{checklistId}/items/{itemId}", options);
      content.mergeItem("checklist", checklist);
      return { status: "sent" };
    } catch (error) {
      if (isRetryableError(error)) return { status: "retry" };
      const errorMessage = hasStatus(error, 404) ? NOT_FOUND_MESSAGE : getErrorMessage(error);
      return { status: "failed", errorMessage };
    }
  }

  const queue = createPersistentQueue({
    storage,
    format: TOGGLES_FORMAT,
    signal,
    canSend: () => socket.connected,
    sendEntry,
  });

  /** Replaces the item's earlier toggle. If that one is in flight, `toggle` is sent after it. */
  function enqueueToggle(toggle: Omit<ToggleEntry, keyof typeof PENDING_STATE>) {
    // Removing aborts the earlier attempt, whose result would otherwise apply to the new entry.
    void queue.removeEntry(toggle.id);
    queue.enqueueEntry({ ...toggle, ...PENDING_STATE });
  }

  return { ...queue, enqueueToggle };
}

/** `items` as they will be once the pending entries among `toggles` are sent. */
export function applyToggles<Item extends { id: string; done: boolean }>(
  items: readonly Item[],
  toggles: readonly ToggleEntry[],
): Item[] {
  const pendingToggles = toggles.filter(({ hasFailed }) => !hasFailed);
  const doneById = new Map(pendingToggles.map(({ id, done }) => [id, done]));
  return items.map((item) => ({ ...item, done: doneById.get(item.id) ?? item.done }));
}
