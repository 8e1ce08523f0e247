import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import Trash from "lucide-react-native/icons/trash";

import { useClient } from "../../client/hooks/useClient";
import { IconButton } from "../../ui/IconButton";
import { showActionSheet, type SheetAction } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import type { CardKind } from "./itemPresentations";
import { copyLink } from "./sessionLinks";
import { showUndoToast } from "./showUndoToast";

interface ItemMenuButtonProps {
  kind: CardKind;
  item: { id: string; sessionId: string; title: string };
  /** Listed between Copy link and Delete. */
  actions?: readonly (SheetAction | false)[];
  /** Omit when the user cannot delete the item. */
  onDelete?: () => Promise<void>;
  /** Follows the title in the toast of a deletion. */
  deletionQualifier?: string;
}

/** The header menu of an item's screen: Copy link, `actions` and Delete. */
export function ItemMenuButton({
  kind,
  item,
  actions = [],
  onDelete,
  deletionQualifier,
}: ItemMenuButtonProps) {
  const client = useClient();

  async function deleteWithUndo(deleteItem: () => Promise<void>) {
    await deleteItem();
    showUndoToast(client, item, deletionQualifier);
  }

  function showMenu() {
    const target = { sessionId: item.sessionId, item: { kind, id: item.id } };
    showActionSheet({
      actions: [
        { label: "Copy link", icon: Link, onPress: () => void copyLink(client.serverUrl, target) },
        ...actions,
        onDelete !== undefined && {
          label: `Delete ${kind}`,
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteWithUndo(onDelete).catch(showError),
        },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />;
}
