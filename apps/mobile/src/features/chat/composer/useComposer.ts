import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";

import type { Conversation } from "../../../client/drafts";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { useItem } from "../../../client/hooks/useContent";
import { useDraft } from "../../../client/hooks/useDraft";
import { usePeople, usePermissions } from "../../../client/hooks/useSession";
import { updateMessage } from "../../../client/mutations/messages";
import type { Upload } from "../../../client/uploadQueue";
import { hasEveryoneMention } from "../../../lib/markdown";
import { listMentionIds } from "../../../lib/mentionTokens";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { getMessageLengthError } from "./messageLength";

/** `message` is undefined while it is not cached. `isDeleted` is false without a `messageId`. */
function useReferencedMessage(sessionId: string, messageId: string | null) {
  const { item, isDeleted } = useItem(sessionId, "message", messageId);
  return { message: item, isDeleted: messageId !== null && (isDeleted || item?.deleted === true) };
}

/** The composer's state. All of it is in the drafts store, so it persists after unmounting. */
export function useComposer(conversation: Conversation, onSent?: () => void) {
  const { sessionId, cardMessageId } = conversation;
  const client = useClient();
  const { drafts, outbox, uploads } = client;
  const isOffline = useIsOffline();
  const people = usePeople(sessionId).data;
  const { canEdit } = usePermissions(sessionId);
  const draft = useDraft(conversation);
  const { edit } = draft;
  const edited = useReferencedMessage(sessionId, edit?.messageId ?? null);
  const replied = useReferencedMessage(sessionId, draft.replyToId);
  const replyToId = cardMessageId ?? draft.replyToId ?? undefined;
  const body = edit?.body ?? draft.body;
  const lengthError = getMessageLengthError(body);

  const endEditOfDeletedMessage = useEffectEvent(() => {
    if (edit?.isChanged) {
      drafts.prependText(conversation, edit.body);
      showToast({ message: "That message was deleted. Your text is now a new message." });
    }
    drafts.updateDraft(conversation, { edit: null });
  });
  useEffect(() => {
    if (edited.isDeleted) endEditOfDeletedMessage();
  }, [edited.isDeleted]);

  useEffect(() => {
    if (replied.isDeleted) drafts.updateDraft({ sessionId, cardMessageId }, { replyToId: null });
  }, [cardMessageId, drafts, replied.isDeleted, sessionId]);

  // An attachment is queued by the attach sheet or the camera screen, and counts as a send.
  const handleNewUpload = useEffectEvent((upload: Upload) => {
    if (upload.sessionId !== sessionId || upload.replyToId !== replyToId) return;
    drafts.updateDraft(conversation, { replyToId: null });
    onSent?.();
  });
  useEffect(
    () =>
      uploads.store.subscribe(({ entries }, previous) =>
        entries.slice(previous.entries.length).forEach((upload) => handleNewUpload(upload)),
      ),
    [uploads],
  );

  function setBody(changed: string) {
    drafts.updateDraft(
      conversation,
      edit ? { edit: { ...edit, body: changed, isChanged: true } } : { body: changed },
    );
  }

  function cancelEdit() {
    drafts.updateDraft(conversation, { edit: null });
  }

  /** Below Edit, "@everyone" is plain text, unless the edited message already had that mention. */
  function getContent() {
    const canMentionEveryone = canEdit || edited.message?.mentionsEveryone === true;
    const mentionsEveryone = canMentionEveryone && hasEveryoneMention(body);
    return { body: body.trim(), mentions: listMentionIds(body), mentionsEveryone };
  }

  const editMutation = useMutation({
    mutationFn: (messageId: string) => updateMessage(client, messageId, getContent()),
    onSuccess(message) {
      if (drafts.getDraft(conversation).edit?.messageId === message.id) cancelEdit();
    },
    onError: showError,
  });

  function sendMessage() {
    // A second press can arrive before the render that disables the button.
    if (drafts.getDraft(conversation).body === "") return;
    outbox.enqueueMessage({ id: randomUUID(), sessionId, ...getContent(), replyToId });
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
