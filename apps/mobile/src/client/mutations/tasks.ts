import type { Schemas, Task } from "../../api/types";
import { pickChangedFields } from "../../lib/changedFields";
import type { Client } from "../createClient";
import { createOrUpdate } from "./createOrUpdate";
import { mergeItemResponse } from "./mergeItemResponse";

export type NewTask = Schemas["TaskCreateRequest"] & { id: string };
export type TaskChanges = Schemas["PatchedTaskUpdateRequest"];
export type ApprovalDecision = "approved" | "rejected";

/** The entries of `fields` that differ from `saved`. `dueAt` and `dueAllDay` are sent together. */
export function getTaskChanges(saved: TaskChanges, fields: TaskChanges): TaskChanges {
  const changes = pickChangedFields(saved, fields);
  const isDueChanged = "dueAt" in changes || "dueAllDay" in changes;
  return isDueChanged ? { ...changes, dueAt: fields.dueAt, dueAllDay: fields.dueAllDay } : changes;
}

export function createTask(client: Client, sessionId: string, body: NewTask): Promise<Task> {
  // `sourceMessageId` cannot be updated.
  const { id, sourceMessageId, ...fields } = body;
  return createOrUpdate({
    create() {
      const request = client.api.post("/sessions/{sessionId}/tasks", { path: { sessionId }, body });
      return mergeItemResponse(client, "task", request);
    },
    getChanges: (stored) => getTaskChanges(stored, fields),
    update: (changes) => updateTask(client, id, changes),
  });
}

export async function updateTask(client: Client, taskId: string, body: TaskChanges): Promise<Task> {
  const request = client.api.patch("/tasks/{taskId}", { path: { taskId }, body });
  const task = await mergeItemResponse(client, "task", request);
  // The server renumbered the column, so the cached `boardOrder` of the other tasks is stale.
  const wasRenumbered = body.boardOrder !== undefined && body.boardOrder !== task.boardOrder;
  if (wasRenumbered) await Promise.allSettled([client.sync.syncSession(task.sessionId)]);
  return task;
}

export function decideTaskApproval(
  client: Client,
  taskId: string,
  approval: ApprovalDecision,
): Promise<Task> {
  const options = { path: { taskId }, body: { approval } };
  return mergeItemResponse(client, "task", client.api.post("/tasks/{taskId}/approval", options));
}

export async function deleteTask({ api, content }: Client, taskId: string): Promise<void> {
  content.removeItem(await api.delete("/tasks/{taskId}", { path: { taskId } }));
}
