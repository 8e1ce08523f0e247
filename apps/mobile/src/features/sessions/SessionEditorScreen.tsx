import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showFormError } from "../../ui/overlays/showError";
import { RadioCards } from "../../ui/RadioCards";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";
import { LabelPicker } from "./LabelPicker";
import { confirmConversion, createSession, updateSession } from "./sessionActions";
import { SESSION_TYPES } from "./sessionFields";
import {
  getChangedValues,
  getInitialValues,
  normalizeValues,
  type SessionValues,
} from "./sessionForm";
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
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const currentAccountId = useMe().accountId;
  const [sessionId] = useState(() => route.params?.sessionId ?? randomUUID());
  const [session] = useState(() => client.sessions.getSession(sessionId));
  const accountId = session?.accountId ?? currentAccountId;
  const labels = useLabels(accountId);
  const initialValues = getInitialValues(session);
  const form = useForm({ defaultValues: initialValues });
  const { control, formState } = form;
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  async function saveSession(typedValues: SessionValues) {
    const values = normalizeValues(typedValues, labels.data);
    const changes = getChangedValues(initialValues, values);
    if (session && changes.type === "chat" && !(await confirmConversion("chat"))) return;
    try {
      if (session) await updateSession(client, sessionId, changes);
      else await createSession(client, sessionId, values);
    } catch (error) {
      showFormError(error, form, ["name", "type", "description", "labelIds"]);
      return;
    }
    allowLeaving();
    // The user may have left during the request.
    if (!navigation.isFocused()) return;
    // Returns to the session's screen, or replaces the editor with it if it is not open.
    navigation.dispatch(StackActions.popTo("Session", { sessionId }, { merge: true }));
  }

  return (
    <FormScreen
      title={session ? "Edit session" : "New session"}
      saveLabel={session ? "Save" : "Create"}
      onSave={() => void form.handleSubmit(saveSession)()}
      isSaving={formState.isSubmitting}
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
