import type { Checklist, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { createOrUpdate } from "./createOrUpdate";
import { mergeItemResponse } from "./mergeItemResponse";

export type ChecklistItemFields = Pick<Schemas["ChecklistItem"], "id" | "text" | "done">;
export type ChecklistChanges = Schemas["PatchedChecklistUpdateRequest"];

export interface ChecklistFields {
  title: string;
  items: ChecklistItemFields[];
}

/** The PATCH body that turns `saved` into `fields`. Empty when they are equal. */
export function getChecklistChanges(
  saved: ChecklistFields,
  fields: ChecklistFields,
): ChecklistChanges {
  const savedItems = new Map(saved.items.map((item) => [item.id, item]));
  const savedIds = [...savedItems.keys()];
  const itemIds = fields.items.map(({ id }) => id);

  const changedItems = fields.items.flatMap(({ id, text, done }) => {
    const savedItem = savedItems.get(id);
    // An unchanged `done` is omitted, because it would undo a concurrent toggle.
    if (done !== savedItem?.done) return [{ id, text, done }];
    return text === savedItem.text ? [] : [{ id, text }];
  });
  const deletedItemIds = savedIds.filter((id) => !itemIds.includes(id));
  // Without `itemOrder`, the server keeps the saved order and appends the new items.
  const defaultOrder = [
    ...savedIds.filter((id) => itemIds.includes(id)),
    ...itemIds.filter((id) => !savedItems.has(id)),
  ];
  const isReordered = defaultOrder.some((id, index) => id !== itemIds[index]);

  return {
    ...(fields.title !== saved.title && { title: fields.title }),
    ...(changedItems.length > 0 && { items: changedItems }),
    ...(deletedItemIds.length > 0 && { deletedItemIds }),
    ...(isReordered && { itemOrder: itemIds }),
  };
}

export function createChecklist(
  client: Client,
  sessionId: string,
  body: ChecklistFields & { id: string },
): Promise<Checklist> {
  return createOrUpdate({
    create() {
      const options = { path: { sessionId }, body };
      const request = client.api.post("/sessions/{sessionId}/checklists", options);
      return mergeItemResponse(client, "checklist", request);
    },
    getChanges: (stored) => getChecklistChanges(stored, body),
    update: (changes) => updateChecklist(client, body.id, changes),
  });
}

export function updateChecklist(
  client: Client,
  checklistId: string,
  body: ChecklistChanges,
): Promise<Checklist> {
  const request = client.api.patch("/checklists/{checklistId}", { path: { checklistId }, body });
  return mergeItemResponse(client, "checklist", request);
}

export function toggleChecklistItem(
  client: Client,
  checklistId: string,
  { itemId, done }: { itemId: string; done: boolean },
): Promise<Checklist> {
  const options = { path: { checklistId, itemId }, body: { done } };
  const request = client.api.patch("/checklists/{checklistId}/items/{itemId}", options);
  return mergeItemResponse(client, "checklist", request);
}

export async function deleteChecklist(client: Client, checklistId: string): Promise<void> {
  const options = { path: { checklistId } };
  client.content.removeItem(await client.api.delete("/checklists/{checklistId}", options));
}
