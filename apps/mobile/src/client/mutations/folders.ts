import type { Folder, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { createOrUpdate } from "./createOrUpdate";
import { getFieldChanges } from "./fieldChanges";
import { mergeItemResponse } from "./mergeItemResponse";

export function createFolder(
  client: Client,
  sessionId: string,
  body: Pick<Folder, "id" | "name" | "parentId">,
): Promise<Folder> {
  return createOrUpdate({
    create() {
      const options = { path: { sessionId }, body };
      const request = client.api.post("/sessions/{sessionId}/folders", options);
      return mergeItemResponse(client, "folder", request);
    },
    getChanges: (stored) => getFieldChanges(stored, { name: body.name }, [["name"]]),
    update: (changes) => updateFolder(client, body.id, changes),
  });
}

export function updateFolder(
  client: Client,
  folderId: string,
  body: Schemas["PatchedFolderUpdateRequest"],
): Promise<Folder> {
  const request = client.api.patch("/folders/{folderId}", { path: { folderId }, body });
  return mergeItemResponse(client, "folder", request);
}

export async function deleteFolder({ api, content }: Client, folderId: string): Promise<void> {
  content.removeItem(await api.delete("/folders/{folderId}", { path: { folderId } }));
}
