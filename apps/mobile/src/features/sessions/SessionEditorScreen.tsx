import { StackActions, type StaticScreenProps } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useRef } from "react";
import { Controller } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import { NEW_SESSION_ID } from "../../client/drafts";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { getPermissions, useSession } from "../../client/hooks/useSession";
import {
  createSession,
  getSessionChanges,
  toSessionFields,
  updateSession,
  type SessionFields,
} from "../../client/mutations/sessions";
import { replaceGrants } from "../../client/mutations/sharing";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { RadioCards } from "../../ui/RadioCards";
import { EditorBanner } from "../items/editing/EditorBanner";
import { useItemEditor } from "../items/useItemEditor";
import { renderLinkPreview } from "../links/TextWithLinks";
import { InitialSharingField } from "../sharing/InitialSharingField";
import { useInitialSharing, type InitialSharing } from "../sharing/useInitialSharing";
import { DirectSessionCard, ImportCard } from "./AlternativeCards";
import { LabelPicker } from "./LabelPicker";
import { confirmConversion } from "./sessionActions";
import { SESSION_TYPES } from "./sessionFields";
import { NEW_SESSION_VALUES, normalizeValues } from "./sessionForm";
import { useLabels } from "./useLabels";

const TYPE_OPTIONS = [
  { ...SESSION_TYPES.full, value: "full", icon: SquareKanban },
  { ...SESSION_TYPES.chat, value: "chat", icon: MessageCircle },
] as const;

interface SessionEditorProps {
  sessionId?: string;
  /** Only for a new session. */
  sharing?: InitialSharing;
}

function SessionEditor({ sessionId, sharing }: SessionEditorProps) {
  const client = useClient();
  const isOffline = useIsOffline();
  const currentAccountId = useMe().accountId;
  const session = useSession(sessionId ?? "");
  const accountId = session?.accountId ?? currentAccountId;
  const labels = useLabels(accountId).data;

  const attemptedGrantsRef = useRef(new Set<string>());

  async function createSharedSession(id: string, values: SessionFields) {
    const grants = sharing?.grants ?? [];
    attemptedGrantsRef.current.add(JSON.stringify(grants));
    const created = await createSession(client, { id, ...normalizeValues(values, labels), grants });
    // The server may have answered with an earlier attempt, which had other grants.
    if (attemptedGrantsRef.current.size > 1) await replaceGrants(client, id, grants);
    sharing?.rememberChoice();
    return created;
  }

  function shouldSave({ type }: SessionFields): boolean | Promise<boolean> {
    const isConvertingToChat = session?.type === "full" && type === "chat";
    return !isConvertingToChat || confirmConversion("chat");
  }

  const editor = useItemEditor({
    noun: "session",
    item: session,
    newItemValues: NEW_SESSION_VALUES,
    toValues: toSessionFields,
    getChanges: (baseValues, values) =>
      getSessionChanges(normalizeValues(baseValues, labels), normalizeValues(values, labels)),
    listTexts: ({ name, description }) => [name, description],
    create: createSharedSession,
    update: (id, changes) => updateSession(client, id, changes),
    shouldSave,
    errorFieldNames: ["name", "type", "description", "labelIds"],
  });
  const { itemId, form, isSaving, saveAndClose } = editor;
  const { control } = form;
  const canEdit = !session || getPermissions(session).canManage;
  // Returns to the session's screen, or replaces the editor with it if it is not in the stack.
  const openSessionAction = StackActions.popTo("Session", { sessionId: itemId }, { merge: true });

  return (
    <FormScreen
      title={session ? "Edit session" : "New session"}
      saveLabel={session ? "Save" : "Create"}
      onSave={() => void saveAndClose(openSessionAction)}
      isSaving={isSaving}
      isSaveDisabled={isOffline || !canEdit || sharing?.isRestoring}
      banner={
        <EditorBanner
          sessionId={session?.id ?? NEW_SESSION_ID}
          editor={editor}
          canEdit={canEdit}
          offlineDetail="Reconnect to save."
        />
      }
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
      {sharing && <InitialSharingField sharing={sharing} />}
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
      {!session && <DirectSessionCard accountId={accountId} />}
      {!session && <ImportCard />}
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

function NewSessionEditor() {
  const sharing = useInitialSharing(useMe().accountId);
  return <SessionEditor sharing={sharing} />;
}

/** Edits a session. Without `sessionId` it creates one. */
export function SessionEditorScreen({
  route,
}: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  return sessionId ? <SessionEditor sessionId={sessionId} /> : <NewSessionEditor />;
}
