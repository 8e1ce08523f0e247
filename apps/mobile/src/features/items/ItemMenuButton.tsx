import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import Trash from "lucide-react-native/icons/trash";

import { useClient } from "../../client/hooks/useClient";
import { IconButton } from "../../ui/IconButton";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import type { CardKind } from "./itemPresentations";
import { copyLink } from "./sessionLinks";

interface ItemMenuButtonProps {
  kind: CardKind;
  item: { id: string; sessionId: string; title: string };
  /** The message of the delete confirmation. */
  deleteWarning: string;
  /** Runs after confirmation. Omit when the user cannot delete the item. */
  onDelete?: () => Promise<void>;
}

/** The header menu of an item's screen: Copy link and Delete. */
export function ItemMenuButton({ kind, item, deleteWarning, onDelete }: ItemMenuButtonProps) {
  const { serverUrl } = useClient();

  async function confirmDelete(deleteItem: () => Promise<void>) {
    const isConfirmed = await confirmAction({
      title: `Delete this ${kind}?`,
      message: deleteWarning,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteItem();
    showToast({ message: `Deleted “${item.title}”` });
  }

  function showMenu() {
    const target = { sessionId: item.sessionId, item: { kind, id: item.id } };
    showActionSheet({
      actions: [
        { label: "Copy link", icon: Link, onPress: () => void copyLink(serverUrl, target) },
        onDelete !== undefined && {
          label: `Delete ${kind}`,
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmDelete(onDelete).catch(showError),
        },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />;
}
