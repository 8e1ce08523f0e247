import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Reply from "lucide-react-native/icons/reply";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";

import type { Message } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import type { Conversation } from "../../../client/drafts";
import { getPermissions } from "../../../client/hooks/useSession";
import { markSessionUnread } from "../../../client/mutations/readState";
import { toTypedText } from "../../../lib/plainText";
import { playHaptic } from "../../../platform/haptics";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showActionSheet, type SheetAction } from "../../../ui/overlays/showActionSheet";
import { copyLink } from "../../items/sessionLinks";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { confirmAndDelete, togglePin } from "./messageActions";
import { QuickReactions } from "./QuickReactions";
import { showReactors } from "./showReactors";

function copyText(client: Client, body: string): Promise<void> {
  const users = client.users.store.getState();
  return copyToClipboard(toTypedText(body, (userId) => users[userId]?.displayName));
}

/** Resolves to true immediately unless the composer has an edit with unsaved changes. */
async function confirmEditDiscard({ content, drafts }: Client, conversation: Conversation) {
  const { edit } = drafts.getDraft(conversation);
  const messages = content.getContent(conversation.sessionId)?.items.message;
  if (!edit || edit.body === messages?.[edit.messageId]?.body) return true;
  return confirmAction({
    title: "Discard your edit?",
    message: "The message you're editing hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

interface MessageActionOptions {
  client: Client;
  conversation: Conversation;
  message: Message;
  featureActions: SheetAction[];
}

export function showMessageActions(options: MessageActionOptions) {
  const { client, conversation, message, featureActions } = options;
  const { id, sessionId } = message;
  const { drafts } = client;
  const { canComment, canEdit, canManage } = getPermissions(client.sessions.getSession(sessionId));
  const isOffline = client.connection.store.getState().status === "offline";
  const isText = message.kind === "text";
  const isOwn = canComment && message.authorId === client.userId;

  async function startReply() {
    if (await confirmEditDiscard(client, conversation))
      drafts.updateDraft(conversation, { edit: null, replyToId: id });
  }

  async function startEdit() {
    if (drafts.getDraft(conversation).edit?.messageId === id) return;
    if (await confirmEditDiscard(client, conversation))
      drafts.updateDraft(conversation, {
        edit: { messageId: id, body: message.body, isChanged: false },
      });
  }

  playHaptic("impact");
  showActionSheet({
    header: (closeAndRun) =>
      canComment && !isOffline && <QuickReactions message={message} closeAndRun={closeAndRun} />,
    actions: [
      ...featureActions,
      canComment &&
        !conversation.cardMessageId && { label: "Reply", icon: Reply, onPress: startReply },
      canEdit && {
        label: message.pinnedAt ? "Unpin" : "Pin",
        icon: message.pinnedAt ? PinOff : Pin,
        isDisabled: isOffline,
        onPress: () => togglePin(client, message),
      },
      message.reactions.length > 0 && {
        label: "See who reacted",
        icon: Users,
        onPress: () => showReactors(message),
      },
      !conversation.cardMessageId && {
        label: "Mark unread from here",
        icon: Mail,
        onPress: () => markSessionUnread(client, sessionId, message.sequence),
      },
      isText && { label: "Copy text", icon: Copy, onPress: () => copyText(client, message.body) },
      {
        label: "Copy link",
        icon: Link,
        onPress: () => copyLink(client.serverUrl, { sessionId, item: { kind: "message", id } }),
      },
      isText && isOwn && { label: "Edit", icon: Pencil, isDisabled: isOffline, onPress: startEdit },
      (isOwn || canManage) && {
        label: "Delete",
        icon: Trash2,
        isDestructive: true,
        isDisabled: isOffline,
        onPress: () => confirmAndDelete(client, message),
      },
    ],
  });
}
