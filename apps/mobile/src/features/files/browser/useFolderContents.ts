import { useMemo } from "react";

import type { FileItem, Folder } from "../../../api/types";
import { useContentQuery, useItems } from "../../../client/hooks/useContent";
import { useSessionUploads } from "../../../client/hooks/useUploads";
import type { Upload } from "../../../client/uploadQueue";
import { fetchFiles, fetchFolders } from "./fileLists";
import { buildFolderTree, getFolderPath, sortFiles, type FileSort } from "./folderTree";

export type FolderEntry =
  | { kind: "folder"; item: Folder }
  | { kind: "upload"; item: Upload }
  | { kind: "file"; item: FileItem };

/** The rows of a folder. Falls back to the top level when `requestedId` was deleted. */
export function useFolderContents(sessionId: string, requestedId: string | null, sort: FileSort) {
  const query = useContentQuery({
    sessionId,
    key: ["files"],
    async load(api) {
      const lists = await Promise.all([fetchFolders(api, sessionId), fetchFiles(api, sessionId)]);
      return { ...lists[0], ...lists[1] };
    },
  });
  const foldersById = useItems(sessionId, "folder");
  const filesById = useItems(sessionId, "file");
  const uploads = useSessionUploads(sessionId);

  const tree = useMemo(
    () => buildFolderTree(Object.values(foldersById), Object.values(filesById)),
    [foldersById, filesById],
  );
  const path = getFolderPath(foldersById, requestedId);
  const folderId = path.at(-1)?.id ?? null;

  const entries = useMemo((): FolderEntry[] => {
    const folderUploads = uploads.filter(
      (upload) => (foldersById[upload.folderId ?? ""]?.id ?? null) === folderId,
    );
    const files = sortFiles(tree.files.get(folderId) ?? [], sort);
    return [
      ...(tree.folders.get(folderId) ?? []).map((item) => ({ kind: "folder" as const, item })),
      ...folderUploads.map((item) => ({ kind: "upload" as const, item })),
      ...files.map((item) => ({ kind: "file" as const, item })),
    ];
  }, [tree, foldersById, folderId, uploads, sort]);

  return { query, tree, path, folderId, entries };
}
