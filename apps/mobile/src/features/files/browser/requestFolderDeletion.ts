import { hasStatus } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import type { Folder } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { deleteFolder } from "../../../client/mutations/folders";
import { formatNumber } from "../../../lib/text";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { quoteTitle, showUndoToast } from "../../items/showUndoToast";
import { buildFolderTree, countDescendants } from "./folderTree";

function countCachedContents({ content }: Client, folder: Folder): number {
  const items = content.getContent(folder.sessionId)?.items;
  if (!items) return 0;
  const tree = buildFolderTree(Object.values(items.folder), Object.values(items.file));
  return countDescendants(tree, folder.id);
}

function confirmDeletion(folder: Folder, itemCount: number, hasGrown: boolean): Promise<boolean> {
  const notice = hasGrown ? "Something was just added to this folder. " : "";
  const contents = itemCount === 1 ? "item" : `${formatNumber(itemCount)} items`;
  return confirmAction({
    title: `Delete ${quoteTitle(folder.name)}?`,
    message: `${notice}The ${contents} in it will be deleted too, for everyone. You can restore it from Trash for ${LIMITS.trashDays} days.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
}

/** Confirms unless the folder is empty, and again whenever it holds more than the user was told. */
export async function requestFolderDeletion(
  client: Client,
  folder: Folder,
  hasGrown = false,
): Promise<void> {
  const itemCount = countCachedContents(client, folder);
  if (itemCount > 0 && !(await confirmDeletion(folder, itemCount, hasGrown))) return;
  try {
    await deleteFolder(client, folder.id, itemCount);
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    await client.sync.syncSession(folder.sessionId);
    // With the same count, another attempt would be rejected again.
    if (countCachedContents(client, folder) <= itemCount) throw error;
    return requestFolderDeletion(client, folder, true);
  }
  showUndoToast(client, { id: folder.id, title: folder.name });
}
