/** Writes to several tasks, of any sessions, in one request. Each applies to all or to none. */
import type { Schemas, Task } from "../../api/types";
import { mergeItems, removeItems } from "../content";
import type { Client } from "../createClient";
import { filterBySession } from "../itemReferences";

export type TaskValues = Schemas["TaskValuesRequest"];
type TaskMove = Schemas["TaskMoveRequest"];

/**
 * A moved task keeps its id, and is both a deletion in its old session and an item of its new one.
 * Revisions count per session, so each part is merged into its own session only.
 */
async function mergeTaskChanges(
  { content, socket, sync, queryClient }: Client,
  request: Promise<Schemas["TaskChanges"]>,
): Promise<Task[]> {
  const changes = await request;
  const { tasks, deletions } = changes;
  for (const { sessionId, revision } of tasks) content.trackSession(sessionId, revision);
  for (const sessionId of new Set([...tasks, ...deletions].map((item) => item.sessionId))) {
    const sessionDeletions = deletions.filter((deletion) => deletion.sessionId === sessionId);
    content.updateContent(sessionId, (cached) =>
      mergeItems(removeItems(cached, sessionDeletions), filterBySession(changes, sessionId)),
    );
    // The response leaves out the chat's cards and the task counts, which events deliver.
    if (!socket.connected) sync.scheduleSession(sessionId);
  }
  // These wait before they follow an event, and the user's own change must show at once.
  void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.isCostly === true });
  return tasks;
}

export function updateTasks(client: Client, tasks: TaskValues[]): Promise<Task[]> {
  return mergeTaskChanges(client, client.api.post("/tasks/bulk-update", { body: { tasks } }));
}

export function moveTasks(client: Client, tasks: TaskMove[]): Promise<Task[]> {
  return mergeTaskChanges(client, client.api.post("/tasks/bulk-move", { body: { tasks } }));
}

export async function deleteTasks(client: Client, taskIds: string[]): Promise<void> {
  await mergeTaskChanges(client, client.api.post("/tasks/bulk-delete", { body: { taskIds } }));
}

export function restoreTasks(client: Client, taskIds: string[]): Promise<Task[]> {
  return mergeTaskChanges(client, client.api.post("/tasks/bulk-restore", { body: { taskIds } }));
}

/** Repeating the call with the same `copyId` creates no second copy. */
export async function duplicateTask(
  client: Client,
  taskId: string,
  copyId: string,
): Promise<Task | undefined> {
  const options = { path: { taskId }, body: { id: copyId } };
  const tasks = await mergeTaskChanges(
    client,
    client.api.post("/tasks/{taskId}/duplicate", options),
  );
  return tasks.find(({ id }) => id === copyId);
}
