import { randomUUID } from "expo-crypto";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";

import { LIMITS } from "../../../api/generated/limits";
import type { Folder, Schemas } from "../../../api/types";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { pluralize } from "../../../lib/text";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { promptText } from "../../../ui/overlays/promptText";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { createWithValues } from "../../items/createWithValues";
import { countDescendants, type FolderTree } from "./folderTree";
import { pickFolder } from "./pickFolder";

const NAME_FIELD = { label: "Name", maxLength: LIMITS.folderName };

/** Until `isTreeComplete`, Delete is disabled: its confirmation could count too few items. */
export function useFolderActions(sessionId: string, tree: FolderTree, isTreeComplete: boolean) {
  const client = useClient();
  const { api, content } = client;
  const isOffline = useIsOffline();

  async function createFolder(parentId: string | null) {
    const id = randomUUID();
    await promptText({
      ...NAME_FIELD,
      title: "New folder",
      confirmLabel: "Create",
      async onSubmit(name) {
        const options = { path: { sessionId }, body: { id, name, parentId } };
        const folder = await createWithValues(
          { name },
          () => api.post("/sessions/{sessionId}/folders", options),
          () => api.patch("/folders/{folderId}", { path: { folderId: id }, body: { name } }),
        );
        content.mergeItem("folder", folder);
      },
    });
  }

  async function updateFolder(folderId: string, body: Schemas["PatchedFolderUpdateRequest"]) {
    const options = { path: { folderId }, body };
    content.mergeItem("folder", await api.patch("/folders/{folderId}", options));
  }

  async function renameFolder(folder: Folder) {
    await promptText({
      ...NAME_FIELD,
      title: "Rename folder",
      initialValue: folder.name,
      onSubmit: (name) => updateFolder(folder.id, { name }),
    });
  }

  async function moveFolder(folder: Folder) {
    const target = await pickFolder(client, { item: folder, parentId: folder.parentId });
    if (!target) return;
    await updateFolder(folder.id, { parentId: target.id });
    showToast({ message: `Moved to ${target.name}` });
  }

  async function deleteFolder(folder: Folder) {
    const itemCount = countDescendants(tree, folder.id);
    const isConfirmed = await confirmAction({
      title: `Delete “${folder.name}”?`,
      message:
        itemCount === 0
          ? "This folder is empty."
          : `The ${pluralize(itemCount, "item")} in it will be deleted too, for everyone. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    content.removeItem(await api.delete("/folders/{folderId}", { path: { folderId: folder.id } }));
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
          onPress: () => deleteFolder(folder).catch(showError),
        },
      ],
    });
  }

  return { createFolder, showFolderActions };
}
