import { CommonActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";

import { hasStatus } from "../../api/errors";
import type { TrashEntry } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { usePendingVariables } from "../../client/hooks/mutations";
import { eraseFromTrash, restoreFromTrash } from "../../client/mutations/trash";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { ITEM_PRESENTATIONS } from "../items/itemPresentations";
import { quoteTitle } from "../items/showUndoToast";
import { describeErasure } from "./trashText";

const RESTORE_KEY = ["restoreFromTrash"];

/** A folder has no screen of its own. */
function findRoute({ kind, id, sessionId }: TrashEntry) {
  if (kind === "session") return { name: "Session", params: { sessionId } };
  return kind === "folder" ? undefined : ITEM_PRESENTATIONS[kind]?.getRoute(sessionId, id);
}

/** Status 404 means that another request has restored or erased `entry`. */
function showEntryError(error: unknown, entry: TrashEntry) {
  if (!hasStatus(error, 404)) return showError(error);
  showToast({ tone: "danger", message: `${quoteTitle(entry.title)} is no longer in Trash.` });
}

export function useTrashActions() {
  const client = useClient();
  const navigation = useNavigation();
  const restoringIds = usePendingVariables<TrashEntry>(RESTORE_KEY).map(({ id }) => id);

  const { mutate: restoreEntry } = useMutation({
    mutationKey: RESTORE_KEY,
    mutationFn: (entry: TrashEntry) => restoreFromTrash(client, entry.id),
    onSuccess(_result, entry) {
      const route = findRoute(entry);
      showToast({
        message: `Restored ${quoteTitle(entry.title)}`,
        action: route && {
          label: "Open",
          onPress: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
        },
      });
    },
    onError: showEntryError,
  });

  async function confirmErasure(entry: TrashEntry) {
    const isConfirmed = await confirmAction({
      title: `Delete ${quoteTitle(entry.title)} forever?`,
      message: describeErasure(entry),
      confirmLabel: "Delete forever",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseFromTrash(client, entry.id);
    showToast({ message: `Deleted ${quoteTitle(entry.title)} forever` });
  }

  function showEntryActions(entry: TrashEntry) {
    showActionSheet({
      title: entry.title,
      actions: [
        { label: "Restore", icon: Undo, onPress: () => restoreEntry(entry) },
        {
          label: "Delete forever",
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmErasure(entry).catch((error) => showEntryError(error, entry)),
        },
      ],
    });
  }

  return { restoringIds, restoreEntry, showEntryActions };
}
