import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";

import { LIMITS } from "../../../api/generated/limits";
import type { Conversation } from "../../../client/drafts";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { useItem } from "../../../client/hooks/useContent";
import { useDraft } from "../../../client/hooks/useDraft";
import { usePeople } from "../../../client/hooks/useSession";
import { updateMessage } from "../../../client/mutations/messages";
import { listMentionIds } from "../../../lib/mentionTokens";
import { getLengthError } from "../../../lib/text";
import { showError } from "../../../ui/overlays/showError";

/** `message` is undefined while it is not cached. `isDeleted` is false without a `messageId`. */
function useReferencedMessage(sessionId: string, messageId: string | null) {
  const { item, isDeleted } = useItem(sessionId, "message", messageId);
  return { message: item, isDeleted: messageId !== null && (isDeleted || item?.deleted === true) };
}

/** The composer's state. All of it is in the drafts store, so it persists after unmounting. */
export function useComposer(conversation: Conversation, onSent?: () => void) {
  const { sessionId, cardMessageId } = conversation;
  const client = useClient();
  const { drafts, outbox } = client;
  const isOffline = useIsOffline();
  const people = usePeople(sessionId).data;
  const draft = useDraft(conversation);
  const { edit } = draft;
  const edited = useReferencedMessage(sessionId, edit?.messageId ?? null);
  const replied = useReferencedMessage(sessionId, draft.replyToId);
  const replyToId = cardMessageId ?? draft.replyToId ?? undefined;
  const body = edit?.body ?? draft.body;
  const lengthError = getLengthError(body, LIMITS.messageBody);

  useEffect(() => {
    if (edited.isDeleted) drafts.updateDraft({ sessionId, cardMessageId }, { edit: null });
    if (replied.isDeleted) drafts.updateDraft({ sessionId, cardMessageId }, { replyToId: null });
  }, [cardMessageId, drafts, edited.isDeleted, replied.isDeleted, sessionId]);

  /** Omits users who lost access after being selected, whose ids the server would reject. */
  function listMentions(): string[] {
    return listMentionIds(body).filter((id) => people?.some((person) => person.id === id) ?? true);
  }

  function setBody(changed: string) {
    drafts.updateDraft(
      conversation,
      edit ? { edit: { ...edit, body: changed } } : { body: changed },
    );
  }

  function cancelEdit() {
    drafts.updateDraft(conversation, { edit: null });
  }

  const editMutation = useMutation({
    mutationFn: (messageId: string) =>
      updateMessage(client, messageId, { body: body.trim(), mentions: listMentions() }),
    onSuccess(message) {
      if (drafts.getDraft(conversation).edit?.messageId === message.id) cancelEdit();
    },
    onError: showError,
  });

  function sendMessage() {
    // A second press can arrive before the render that disables the button.
    if (drafts.getDraft(conversation).body === "") return;
    const mentions = listMentions();
    outbox.enqueueMessage({ id: randomUUID(), sessionId, body: body.trim(), mentions, replyToId });
    drafts.updateDraft(conversation, { body: "", replyToId: null });
    onSent?.();
  }

  const isEditBlocked = edit !== null && (isOffline || editMutation.isPending);
  return {
    body,
    setBody,
    people: people ?? [],
    isEditing: edit !== null,
    isReplying: edit === null && draft.replyToId !== null,
    editedMessage: edited.message,
    repliedMessage: replied.message,
    replyToId,
    lengthError,
    isSaving: editMutation.isPending,
    canSubmit: body.trim() !== "" && lengthError === undefined && !isEditBlocked,
    submit: () => (edit ? editMutation.mutate(edit.messageId) : sendMessage()),
    cancelEdit,
    cancelReply: () => drafts.updateDraft(conversation, { replyToId: null }),
  };
}
