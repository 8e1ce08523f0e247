import ExternalLink from "lucide-react-native/icons/external-link";
import FolderInput from "lucide-react-native/icons/folder-input";
import Link from "lucide-react-native/icons/link";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash-2";

import { LIMITS } from "../../api/generated/limits";
import type { FileItem } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { useCanDeleteItem, usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { deleteFile, updateFile } from "../../client/mutations/files";
import { countCodePoints } from "../../lib/text";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { useOpenMessage } from "../chat/useOpenMessage";
import { promptRename } from "../items/editing/promptName";
import { copyLink } from "../items/sessionLinks";
import { showUndoToast } from "../items/showUndoToast";
import { pickFolder } from "./browser/pickFolder";
import { appendExtension, splitEditableName } from "./fileText";
import { useFileDownload } from "./useFileDownload";

export function useFileActions(sessionId: string) {
  const client = useClient();
  const { serverUrl } = client;
  const showInChat = useOpenMessage(sessionId);
  const { canEdit } = usePermissions(sessionId);
  const canDeleteItem = useCanDeleteItem(sessionId);
  const hasFolders = useSessionValue(sessionId, (session) => session?.type === "full");
  const isOffline = useIsOffline();
  const { hasViewer, openFile, shareFile } = useFileDownload();

  async function renameFile(file: FileItem) {
    const { extension } = splitEditableName(file);
    await promptRename({
      title: "Rename file",
      name: file.name,
      toText: (name) => splitEditableName({ ...file, name }).stem,
      toName: (text) => appendExtension(text, extension),
      maxLength: LIMITS.fileName - countCodePoints(extension),
      inputProps: { hint: extension ? `The name keeps its ${extension} ending.` : undefined },
      update: (changes) => updateFile(client, file.id, changes),
    });
  }

  async function moveFile(file: FileItem) {
    const target = await pickFolder(client, { item: file, parentId: file.folderId });
    if (!target) return;
    await updateFile(client, file.id, { folderId: target.id });
    showToast({ message: `Moved to ${target.name}` });
  }

  async function deleteWithUndo(file: FileItem) {
    await deleteFile(client, file.id);
    showUndoToast(client, { id: file.id, title: file.name });
  }

  function showFileActions(file: FileItem) {
    const { messageId } = file;
    showActionSheet({
      title: file.name,
      actions: [
        hasViewer && { label: "Open", icon: ExternalLink, onPress: () => openFile(file) },
        {
          label: hasViewer ? "Share" : "Open or share",
          icon: Share,
          onPress: () => shareFile(file),
        },
        messageId !== null && {
          label: "Show in chat",
          icon: MessageSquare,
          onPress: () => showInChat(messageId),
        },
        {
          label: "Copy link",
          icon: Link,
          onPress: () => copyLink(serverUrl, { sessionId, item: { kind: "file", id: file.id } }),
        },
        canEdit && {
          label: "Rename",
          icon: Pencil,
          isDisabled: isOffline,
          onPress: () => renameFile(file),
        },
        canEdit &&
          hasFolders && {
            label: "Move",
            icon: FolderInput,
            isDisabled: isOffline,
            onPress: () => moveFile(file).catch(showError),
          },
        canDeleteItem(file.uploaderId) && {
          label: "Delete",
          icon: Trash,
          isDestructive: true,
          isDisabled: isOffline,
          onPress: () => deleteWithUndo(file).catch(showError),
        },
      ],
    });
  }

  return { hasViewer, openFile, shareFile, showInChat, showFileActions };
}
