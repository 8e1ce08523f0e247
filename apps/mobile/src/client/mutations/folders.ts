import type { Folder, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { mergeItemResponse } from "./mergeItemResponse";

export function createFolder(
  client: Client,
  sessionId: string,
  body: Pick<Folder, "id" | "name" | "parentId">,
): Promise<Folder> {
  const request = client.api.post("/sessions/{sessionId}/folders", { path: { sessionId }, body });
  return mergeItemResponse(client, "folder", request);
}

export function updateFolder(
  client: Client,
  folderId: string,
  body: Schemas["PatchedFolderUpdateRequest"],
): Promise<Folder> {
  const request = client.api.patch("/folders/{folderId}", { path: { folderId }, body });
  return mergeItemResponse(client, "folder", request);
}

/** Rejects with 409 if the folder holds more than `maxItemCount` folders and files. */
export async function deleteFolder(
  { api, content, sync }: Client,
  folderId: string,
  maxItemCount: number,
): Promise<void> {
  const options = { path: { folderId }, query: { maxItemCount } };
  const deletion = await api.delete("/folders/{folderId}", options);
  content.removeItem(deletion);
  // The deletions of its contents are a bulk write, which only a sync delivers.
  sync.scheduleSession(deletion.sessionId);
}
