import { fetchAllResults, type Api } from "../../../api/http";
import type { FileItem, Folder } from "../../../api/types";

const PAGE_SIZE = 1000;

export async function fetchFolders(api: Api, sessionId: string): Promise<{ folders: Folder[] }> {
  const folders = await fetchAllResults((cursor) =>
    api.get("/sessions/{sessionId}/folders", {
      path: { sessionId },
      query: { limit: PAGE_SIZE, cursor },
    }),
  );
  return { folders };
}

export async function fetchFiles(api: Api, sessionId: string): Promise<{ files: FileItem[] }> {
  const files = await fetchAllResults((cursor) =>
    api.get("/sessions/{sessionId}/files", {
      path: { sessionId },
      query: { limit: PAGE_SIZE, cursor },
    }),
  );
  return { files };
}
