import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";

import { LIMITS } from "../../../api/generated/limits";
import type { Message } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useItem } from "../../../client/hooks/useContent";
import { usePeople } from "../../../client/hooks/useSession";
import { getLengthError } from "../../../lib/text";
import { showError } from "../../common/showError";
import { listMentionIds } from "../text/mentionTokens";
import { getDraftKeys, type Conversation } from "./draftKeys";

function useDraftValue(key: string): string {
  return useStore(useClient().drafts.store, (values) => values[key] ?? "");
}

function useDraftMessage(sessionId: string, key: string): Message | undefined {
  const { item } = useItem(sessionId, "message", useDraftValue(key) || null);
  return item?.deleted ? undefined : item;
}

/** The composer's state. All of it is in the drafts store, so it survives leaving the screen. */
export function useComposer(conversation: Conversation, onSent?: () => void) {
  const { sessionId, cardMessageId } = conversation;
  const { api, content, drafts, outbox } = useClient();
  const keys = getDraftKeys(conversation);
  const people = usePeople(sessionId).data;
  const editedMessage = useDraftMessage(sessionId, keys.editedId);
  const repliedMessage = useDraftMessage(sessionId, keys.replyToId);
  const replyToId = cardMessageId ?? repliedMessage?.id;
  const bodyKey = editedMessage ? keys.editedBody : keys.body;
  const body = useDraftValue(bodyKey);
  const lengthError = getLengthError(body, LIMITS.messageBody);

  /** Leaves out anyone who lost access after being picked, which the server would refuse. */
  function listMentions(): string[] {
    return listMentionIds(body).filter((id) => people?.some((person) => person.id === id) ?? true);
  }

  function cancelEdit() {
    drafts.set(keys.editedId, "");
    drafts.set(keys.editedBody, "");
  }

  function cancelReply() {
    drafts.set(keys.replyToId, "");
  }

  const edit = useMutation({
    mutationFn: (messageId: string) =>
      api.patch("/messages/{messageId}", {
        path: { messageId },
        body: { body: body.trim(), mentions: listMentions() },
      }),
    onSuccess(message) {
      content.mergeItem("message", message);
      if (drafts.get(keys.editedId) === message.id) cancelEdit();
    },
    onError: showError,
  });

  function sendMessage() {
    // A second press can arrive before the render that disables the button.
    if (drafts.get(keys.body) === "") return;
    const mentions = listMentions();
    outbox.enqueue({ id: randomUUID(), sessionId, body: body.trim(), mentions, replyToId });
    drafts.set(keys.body, "");
    cancelReply();
    onSent?.();
  }

  return {
    body,
    setBody: (changed: string) => drafts.set(bodyKey, changed),
    people: people ?? [],
    editedMessage,
    repliedMessage,
    replyToId,
    lengthError,
    isSaving: edit.isPending,
    canSubmit: body.trim() !== "" && lengthError === undefined && !edit.isPending,
    submit: () => (editedMessage ? edit.mutate(editedMessage.id) : sendMessage()),
    cancelEdit,
    cancelReply,
  };
}
