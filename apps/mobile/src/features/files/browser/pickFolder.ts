import FolderIcon from "lucide-react-native/icons/folder";
import House from "lucide-react-native/icons/house";

import type { FileItem, Folder } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { pickOption } from "../../../ui/overlays/pickOption";
import { fetchFolders } from "./fileLists";
import {
  buildFolderTree,
  formatFolderPath,
  getFolderPath,
  listSubfolders,
  ROOT_NAME,
} from "./folderTree";

/**
 * Asks where `item` moves from `parentId`. A folder's own subtree is not offered. Resolves to
 * undefined if the item stays; an `id` of null is the top level.
 */
export async function pickFolder(
  { api }: Client,
  { item, parentId }: { item: Folder | FileItem; parentId: string | null },
): Promise<{ id: string | null; name: string } | undefined> {
  // The viewer and a file's link offer Move without having loaded the folders.
  const { folders } = await fetchFolders(api, item.sessionId);
  const foldersById = Object.fromEntries(folders.map((folder) => [folder.id, folder]));
  const options = [
    { value: null, label: ROOT_NAME, icon: House },
    ...listSubfolders(buildFolderTree(folders, []), null, item.id).map((folder) => ({
      value: folder.id,
      label: folder.name,
      description: formatFolderPath(getFolderPath(foldersById, folder.parentId)),
      icon: FolderIcon,
    })),
  ];

  const title = `Move “${item.name}” to`;
  const id = await pickOption<string | null>({ title, options, selected: parentId });
  const option = options.find(({ value }) => value === id && value !== parentId);
  return option && { id: option.value, name: option.label };
}
