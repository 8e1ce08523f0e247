import { ApiError, getErrorMessage, isRetryableError } from "../api/errors";
import type { Api } from "../api/http";
import type { Task } from "../api/types";
import type { StorageArea, StoredFormat } from "../lib/storage";
import type { ContentCache } from "./contentCache";
import {
  createPersistentQueue,
  getFailureMessage,
  type QueueEntry,
  type SendResult,
} from "./persistentQueue";
import type { AppSocket } from "./socket";

export type QueuedTask = Pick<
  Task,
  | "id"
  | "title"
  | "description"
  | "status"
  | "priority"
  | "assigneeId"
  | "sectionId"
  | "dueAt"
  | "dueAllDay"
  | "recurrence"
>;

/** One submission of quick add. Its tasks are created by one request. */
export interface TaskQueueEntry extends QueueEntry {
  /** What the user typed, which they can copy or edit after a failure. */
  text: string;
  tasks: QueuedTask[];
}

const TASKS_FORMAT: StoredFormat<TaskQueueEntry[]> = {
  key: "tasks",
  version: 1,
  defaultValue: [],
  isIrreplaceable: true,
};

interface Dependencies {
  api: Api;
  socket: AppSocket;
  storage: StorageArea;
  signal: AbortSignal;
  content: ContentCache;
}

/** The tasks of quick add that the server has not confirmed. */
export function createTaskQueue(dependencies: Dependencies) {
  const { api, socket, storage, signal, content } = dependencies;

  async function postTasks({ sessionId, tasks }: TaskQueueEntry): Promise<Task[]> {
    const path = { sessionId };
    const [firstTask] = tasks;
    if (firstTask && tasks.length === 1) {
      return [await api.post("/sessions/{sessionId}/tasks", { path, body: firstTask })];
    }
    return (await api.post("/sessions/{sessionId}/tasks/bulk", { path, body: { tasks } })).tasks;
  }

  async function sendEntry(entry: TaskQueueEntry): Promise<SendResult<TaskQueueEntry>> {
    try {
      await content.loadItems(entry.sessionId, async () => ({ tasks: await postTasks(entry) }));
      return { status: "sent" };
    } catch (error) {
      if (isRetryableError(error)) return { status: "retry" };
      const errorMessage =
        error instanceof ApiError ? getFailureMessage(error) : getErrorMessage(error);
      return { status: "failed", errorMessage };
    }
  }

  return createPersistentQueue({
    storage,
    format: TASKS_FORMAT,
    signal,
    canSend: () => socket.connected,
    sendEntry,
  });
}

export type TaskQueue = ReturnType<typeof createTaskQueue>;
