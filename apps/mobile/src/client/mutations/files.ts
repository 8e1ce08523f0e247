import type { FileItem, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { mergeItemResponse } from "./mergeItemResponse";

export function updateFile(
  client: Client,
  fileId: string,
  body: Schemas["PatchedFileUpdateRequest"],
): Promise<FileItem> {
  const request = client.api.patch("/files/{fileId}", { path: { fileId }, body });
  return mergeItemResponse(client, "file", request);
}

export async function deleteFile({ api, content }: Client, fileId: string): Promise<void> {
  content.removeItem(await api.delete("/files/{fileId}", { path: { fileId } }));
}
