import CircleX from "lucide-react-native/icons/circle-x";
import Copy from "lucide-react-native/icons/copy";
import Trash2 from "lucide-react-native/icons/trash-2";

import { useClient } from "../../../client/hooks/useClient";
import { useUnsentText } from "../../../client/hooks/useUnsentWork";
import type { OutboxEntry } from "../../../client/outbox";
import { playHaptic } from "../../../platform/haptics";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { confirmDiscard } from "../unsent/confirmDiscard";
import { useConversation } from "./ConversationContext";

/** Each action also holds when the message is delivered while its sheet is open. */
export function useUnsentMessageActions(entry: OutboxEntry) {
  const { message } = entry;
  const { drafts, outbox, unsentWork } = useClient();
  const conversation = useConversation();
  const text = useUnsentText()(message.body);

  function moveToComposer() {
    // A second press can arrive before the render that removes the row.
    if (unsentWork.cancellations.getEntries().some(({ id }) => id === entry.id)) return;
    if (message.replyToId && !conversation.cardMessageId) {
      drafts.updateDraft(conversation, { replyToId: message.replyToId });
    }
    drafts.prependText(conversation, message.body);
    unsentWork.cancelEntry(entry);
  }

  const retryMessage = () => outbox.enqueueMessage(message);
  const copyMessage = () => void copyToClipboard(text);
  const discardMessage = () => void confirmDiscard("message", () => unsentWork.cancelEntry(entry));

  function showActions() {
    playHaptic("impact");
    showActionSheet({
      actions: [
        { label: "Copy text", icon: Copy, onPress: copyMessage },
        !entry.hasFailed && {
          label: "Cancel sending",
          description: "Keeps the text as a draft",
          icon: CircleX,
          onPress: moveToComposer,
        },
        { label: "Discard", icon: Trash2, isDestructive: true, onPress: discardMessage },
      ],
    });
  }

  return { moveToComposer, retryMessage, copyMessage, discardMessage, showActions };
}
