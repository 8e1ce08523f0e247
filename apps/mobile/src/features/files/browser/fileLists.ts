import { fetchAllPages, type Api } from "../../../api/http";
import type { FileItem, Folder } from "../../../api/types";

const limit = 1000;

export async function fetchFolders(api: Api, sessionId: string): Promise<{ folders: Folder[] }> {
  const pages = await fetchAllPages((cursor) =>
    api.get("/sessions/{sessionId}/folders", { path: { sessionId }, query: { limit, cursor } }),
  );
  return { folders: pages.flatMap((page) => page.results) };
}

export async function fetchFiles(api: Api, sessionId: string): Promise<{ files: FileItem[] }> {
  const pages = await fetchAllPages((cursor) =>
    api.get("/sessions/{sessionId}/files", { path: { sessionId }, query: { limit, cursor } }),
  );
  return { files: pages.flatMap((page) => page.results) };
}
