import type { Schemas, Task } from "../../api/types";
import type { Client } from "../createClient";
import { getFollowingKey } from "../queryKeys";
import { getFieldChanges } from "./fieldChanges";
import { mergeItemResponse } from "./mergeItemResponse";
import { writeQueryData } from "./writeQueryData";

export type NewTask = Schemas["TaskCreateRequest"] & { id: string };
export type TaskChanges = Schemas["PatchedTaskUpdateRequest"];

export interface Decision {
  approval: "approved" | "rejected";
  reason?: string;
  /** That of the task that the approver saw. */
  contentVersion: number;
}

export function getTaskChanges(baseFields: TaskChanges, fields: TaskChanges): TaskChanges {
  return getFieldChanges(baseFields, fields, [["title"], ["description"], ["dueAt", "dueAllDay"]]);
}

export function createTask(client: Client, sessionId: string, body: NewTask): Promise<Task> {
  const request = client.api.post("/sessions/{sessionId}/tasks", { path: { sessionId }, body });
  return mergeItemResponse(client, "task", request);
}

export async function updateTask(client: Client, taskId: string, body: TaskChanges): Promise<Task> {
  const request = client.api.patch("/tasks/{taskId}", { path: { taskId }, body });
  const task = await mergeItemResponse(client, "task", request);
  // The server renumbered the column, so the cached `boardOrder` of the other tasks is stale.
  const wasRenumbered = body.boardOrder !== undefined && body.boardOrder !== task.boardOrder;
  if (wasRenumbered) await Promise.allSettled([client.sync.syncSession(task.sessionId)]);
  return task;
}

export function refreshTask(client: Client, taskId: string): Promise<Task> {
  return mergeItemResponse(client, "task", client.api.get("/tasks/{taskId}", { path: { taskId } }));
}

export function decideTaskApproval(client: Client, taskId: string, body: Decision): Promise<Task> {
  const options = { path: { taskId }, body };
  return mergeItemResponse(client, "task", client.api.post("/tasks/{taskId}/approval", options));
}

export async function setTaskFollowing(
  { api, queryClient }: Client,
  task: Task,
  isFollowing: boolean,
): Promise<void> {
  const options = { path: { taskId: task.id } };
  await (isFollowing
    ? api.put("/tasks/{taskId}/follow", options)
    : api.delete("/tasks/{taskId}/follow", options));
  await writeQueryData(queryClient, getFollowingKey(task.sessionId, task.id), { isFollowing });
}

export async function deleteTask({ api, content }: Client, taskId: string): Promise<void> {
  content.removeItem(await api.delete("/tasks/{taskId}", { path: { taskId } }));
}
