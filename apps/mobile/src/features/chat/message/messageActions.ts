import type { Message } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { deleteMessage, pinMessage, unpinMessage } from "../../../client/mutations/messages";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";
import { findCardKind, ITEM_PRESENTATIONS } from "../../items/itemPresentations";

export async function togglePin(client: Client, { id, pinnedAt }: Message): Promise<void> {
  await (pinnedAt ? unpinMessage(client, id) : pinMessage(client, id)).catch(showError);
}

export async function confirmAndDelete(client: Client, { id, kind }: Message): Promise<void> {
  const cardKind = findCardKind(kind);
  const isConfirmed = await confirmAction({
    title: "Delete this message?",
    message: cardKind
      ? ITEM_PRESENTATIONS[cardKind].cardDeleteWarning
      : "It will be removed for everyone. This can't be undone.",
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) await deleteMessage(client, id).catch(showError);
}
