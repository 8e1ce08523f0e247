import { StackActions, type StaticScreenProps } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useState } from "react";
import { Controller } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import {
  createSession,
  getSessionChanges,
  toSessionFields,
  updateSession,
  type SessionFields,
} from "../../client/mutations/sessions";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { RadioCards } from "../../ui/RadioCards";
import { useItemEditor } from "../items/useItemEditor";
import { renderLinkPreview } from "../links/TextWithLinks";
import { LabelPicker } from "./LabelPicker";
import { confirmConversion } from "./sessionActions";
import { SESSION_TYPES } from "./sessionFields";
import { NEW_SESSION_VALUES, normalizeValues } from "./sessionForm";
import { useLabels } from "./useLabels";

const TYPE_OPTIONS = [
  { ...SESSION_TYPES.full, value: "full", icon: SquareKanban },
  { ...SESSION_TYPES.chat, value: "chat", icon: MessageCircle },
] as const;

/** Edits a session. Without `sessionId` it creates one. */
export function SessionEditorScreen({
  route,
}: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const client = useClient();
  const isOffline = useIsOffline();
  const currentAccountId = useMe().accountId;
  const sessionId = route.params?.sessionId;
  // A snapshot: changes are computed against the values that the editor was opened with.
  const [session] = useState(() => (sessionId ? client.sessions.getSession(sessionId) : undefined));
  const accountId = session?.accountId ?? currentAccountId;
  const labels = useLabels(accountId).data;

  function shouldSave({ type }: SessionFields): boolean | Promise<boolean> {
    const isConvertingToChat = session?.type === "full" && type === "chat";
    return !isConvertingToChat || confirmConversion("chat");
  }

  const { itemId, form, isSaving, saveAndClose } = useItemEditor({
    item: session,
    newItemValues: NEW_SESSION_VALUES,
    toValues: toSessionFields,
    getChanges: (savedValues, values) =>
      getSessionChanges(normalizeValues(savedValues, labels), normalizeValues(values, labels)),
    create: (id, values) => createSession(client, { id, ...normalizeValues(values, labels) }),
    update: (id, changes) => updateSession(client, id, changes),
    shouldSave,
    errorFieldNames: ["name", "type", "description", "labelIds"],
  });
  const { control } = form;
  // Returns to the session's screen, or replaces the editor with it if it is not in the stack.
  const openSessionAction = StackActions.popTo("Session", { sessionId: itemId }, { merge: true });

  return (
    <FormScreen
      title={session ? "Edit session" : "New session"}
      saveLabel={session ? "Save" : "Create"}
      onSave={() => void saveAndClose(openSessionAction)}
      isSaving={isSaving}
      isSaveDisabled={isOffline}
      banner={<OfflineBanner detail="Reconnect to save." />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="A project or a topic"
        requiredMessage="Give the session a name."
        maxLength={LIMITS.sessionName}
        autoFocus={!session}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <RadioCards
            label="Type"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        renderPreview={renderLinkPreview}
        placeholder="What is it for? (optional)"
        maxLength={LIMITS.sessionDescription}
        multiline
      />
      <Controller
        control={control}
        name="labelIds"
        render={({ field, fieldState }) => (
          <LabelPicker
            accountId={accountId}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
