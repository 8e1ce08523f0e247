import type { Checklist } from "../../api/types";
import type { Client } from "../createClient";
import type { ChecklistChanges, ChecklistFields } from "./checklistChanges";
import { mergeItemResponse } from "./mergeItemResponse";

export function createChecklist(
  client: Client,
  sessionId: string,
  body: ChecklistFields & { id: string },
): Promise<Checklist> {
  const request = client.api.post("/sessions/{sessionId}/checklists", {
    path: { sessionId },
    body,
  });
  return mergeItemResponse(client, "checklist", request);
}

export function updateChecklist(
  client: Client,
  checklistId: string,
  body: ChecklistChanges,
): Promise<Checklist> {
  const request = client.api.patch("/checklists/{checklistId}", { path: { checklistId }, body });
  return mergeItemResponse(client, "checklist", request);
}

export async function deleteChecklist(client: Client, checklistId: string): Promise<void> {
  const options = { path: { checklistId } };
  client.content.removeItem(await client.api.delete("/checklists/{checklistId}", options));
}

/** Creates the task's checklist on first use. */
export function updateSubtasks(
  client: Client,
  taskId: string,
  body: Omit<ChecklistChanges, "title">,
): Promise<Checklist> {
  const request = client.api.patch("/tasks/{taskId}/subtasks", { path: { taskId }, body });
  return mergeItemResponse(client, "checklist", request);
}
