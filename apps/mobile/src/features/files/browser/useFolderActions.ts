import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";

import { LIMITS } from "../../../api/generated/limits";
import type { Folder } from "../../../api/types";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { createFolder, updateFolder } from "../../../client/mutations/folders";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { promptNewName, promptRename } from "../../items/editing/promptName";
import { pickFolder } from "./pickFolder";
import { requestFolderDeletion } from "./requestFolderDeletion";

/** Until `isTreeComplete`, Delete is disabled: its confirmation could count too few items. */
export function useFolderActions(sessionId: string, isTreeComplete: boolean) {
  const client = useClient();
  const isOffline = useIsOffline();

  async function promptNewFolder(parentId: string | null) {
    await promptNewName({
      title: "New folder",
      confirmLabel: "Create",
      maxLength: LIMITS.folderName,
      create: (id, name) => createFolder(client, sessionId, { id, name, parentId }),
      update: (id, changes) => updateFolder(client, id, changes),
    });
  }

  async function renameFolder(folder: Folder) {
    await promptRename({
      title: "Rename folder",
      maxLength: LIMITS.folderName,
      name: folder.name,
      update: (changes) => updateFolder(client, folder.id, changes),
    });
  }

  async function moveFolder(folder: Folder) {
    const target = await pickFolder(client, { item: folder, parentId: folder.parentId });
    if (!target) return;
    await updateFolder(client, folder.id, { parentId: target.id });
    showToast({ message: `Moved to ${target.name}` });
  }

  function showFolderActions(folder: Folder) {
    showActionSheet({
      title: folder.name,
      actions: [
        {
          label: "Rename",
          icon: Pencil,
          isDisabled: isOffline,
          onPress: () => renameFolder(folder),
        },
        {
          label: "Move",
          icon: FolderInput,
          isDisabled: isOffline,
          onPress: () => moveFolder(folder).catch(showError),
        },
        {
          label: "Delete",
          icon: Trash,
          isDestructive: true,
          isDisabled: isOffline || !isTreeComplete,
          onPress: () => requestFolderDeletion(client, folder).catch(showError),
        },
      ],
    });
  }

  return { promptNewFolder, showFolderActions };
}
