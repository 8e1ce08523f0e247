import type { FileItem, Folder } from "../../../api/types";
import { useContentQuery, useItems } from "../../../client/hooks/useContent";
import { fetchFolders } from "./fileLists";
import { getFolderPath } from "./folderTree";

/** The folders from the top level down to the file's own. Empty until they have loaded. */
export function useFolderPath({ sessionId, folderId }: FileItem): Folder[] {
  useContentQuery({
    sessionId,
    key: ["folders"],
    load: (api) => fetchFolders(api, sessionId),
    enabled: folderId !== null,
  });
  return getFolderPath(useItems(sessionId, "folder"), folderId);
}
