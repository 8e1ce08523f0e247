import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { Checklist } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { Checkbox } from "../../ui/Checkbox";
import { FieldError } from "../../ui/FieldError";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showFormError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useEditorExit } from "../items/useEditorExit";
import {
  editRow,
  EMPTY_DRAFT,
  getChanges,
  getRowsError,
  hasText,
  insertRows,
  listRows,
  type Row,
} from "./draft";
import { createBlankRow, ItemListEditor } from "./ItemListEditor";
import { getProgress } from "./progress";
import { useTicks } from "./useTicks";

const NEW_CHECKLIST: Pick<Checklist, "title" | "items"> = { title: "", items: [] };

interface ChecklistEditorProps {
  sessionId: string;
  /** Undefined for a new checklist. */
  checklist: Checklist | undefined;
}

export function ChecklistEditor({ sessionId, checklist }: ChecklistEditorProps) {
  const { api, content } = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const [checklistId] = useState(() => checklist?.id ?? randomUUID());
  const saved = checklist ?? NEW_CHECKLIST;
  const form = useForm({
    values: { title: saved.title },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [draft, setDraft] = useState(() =>
    checklist ? EMPTY_DRAFT : insertRows(EMPTY_DRAFT, [], 0, [createBlankRow()]),
  );
  const [activeId, setActiveId] = useState<string>();
  const { items, canTick, tickItem } = useTicks(sessionId, checklistId, saved.items);

  const title = form.watch("title");
  const rows = listRows(items, draft);
  const filledRows = rows.filter(hasText);
  const rowsError = getRowsError(filledRows);
  const progress = getProgress(filledRows);
  const hasChanges = Object.keys(getChanges(saved, title, draft)).length > 0;
  const closeEditor = useEditorExit(hasChanges);

  function changeDone(row: Row, done: boolean) {
    if (items.some(({ id }) => id === row.id)) tickItem(row.id, done);
    else setDraft(editRow(draft, { ...row, done }));
  }

  async function writeChecklist(): Promise<Checklist> {
    const current =
      checklist ??
      (await api.post("/sessions/{sessionId}/checklists", {
        path: { sessionId },
        body: { id: checklistId, title, items: filledRows },
      }));
    // A repeated create returns the first attempt's checklist, which lacks the edits made since.
    const body = getChanges(current, title, draft);
    if (Object.keys(body).length === 0) return current;
    return api.patch("/checklists/{checklistId}", { path: { checklistId }, body });
  }

  async function saveChecklist() {
    if (rowsError) {
      playHaptic("error");
      return showToast({ tone: "danger", message: rowsError });
    }
    try {
      content.mergeItem("checklist", await writeChecklist());
      closeEditor();
    } catch (error) {
      showFormError(error, form, ["title"]);
    }
  }

  async function deleteChecklist() {
    const deletion = await api.delete("/checklists/{checklistId}", { path: { checklistId } });
    closeEditor();
    content.removeItem(deletion);
  }

  return (
    <FormScreen
      title={checklist ? "Checklist" : "New checklist"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void form.handleSubmit(saveChecklist)() : undefined}
      isSaving={form.formState.isSubmitting}
      isSaveDisabled={isOffline || (checklist !== undefined && !hasChanges)}
      banner={<OfflineBanner />}
      actions={
        checklist && (
          <ItemMenuButton
            kind="checklist"
            item={checklist}
            deleteWarning="It's removed for everyone, with all of its items. This can't be undone."
            onDelete={isEditable ? deleteChecklist : undefined}
          />
        )
      }
    >
      <View style={styles.header}>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Checklist title"
          variant="title"
          requiredMessage="Give the checklist a title."
          maxLength={LIMITS.checklistTitle}
          autoFocus={!checklist}
          readOnly={!isEditable}
          onFocus={() => setActiveId(undefined)}
          onSubmitEditing={() => setActiveId(rows.find((row) => !hasText(row))?.id)}
        />
        <View style={styles.progress}>
          <ProgressBar progress={progress.fraction} label="Progress" style={styles.progressBar} />
          <Text variant="secondary" color={progress.isComplete ? "success" : "muted"}>
            {progress.label}
          </Text>
        </View>
        <FieldError message={rowsError} />
      </View>
      {isEditable ? (
        <View style={styles.editableItems}>
          <ItemListEditor
            rows={rows}
            draft={draft}
            onDraftChange={setDraft}
            activeId={activeId}
            onActiveIdChange={setActiveId}
            onChangeDone={changeDone}
          />
        </View>
      ) : (
        <View style={styles.items}>
          {filledRows.map((row) => (
            <Checkbox
              key={row.id}
              label={row.text}
              isLabelVisible
              isChecked={row.done}
              isDisabled={!canTick}
              onChange={(done) => changeDone(row, done)}
            />
          ))}
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progressBar: { flex: 1 },
  editableItems: { paddingHorizontal: spacing.xs },
  items: { paddingHorizontal: spacing.gutter },
});
