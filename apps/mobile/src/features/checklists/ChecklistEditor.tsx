import { randomUUID } from "expo-crypto";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { Checklist } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { useCanDeleteItem, usePermissions, useSessionValue } from "../../client/hooks/useSession";
import {
  createChecklist,
  deleteChecklist,
  updateChecklist,
} from "../../client/mutations/checklists";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { FieldError } from "../../ui/FieldError";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { showToast } from "../../ui/overlays/showToast";
import { ProgressBar } from "../../ui/ProgressBar";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { EditorBanner } from "../items/editing/EditorBanner";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useItemEditor } from "../items/useItemEditor";
import {
  getChanges,
  getRowsError,
  hasText,
  listRows,
  rebaseChecklistEdits,
  setRowDone,
  toChecklistFields,
  toChecklistValues,
  toFieldConflict,
  type ChecklistValues,
  type Row,
} from "./checklistForm";
import { ItemCheckboxes } from "./ItemCheckboxes";
import { createBlankRow, ItemListEditor } from "./ItemListEditor";
import { getProgress } from "./progress";
import { useChecklistToggles } from "./useChecklistToggles";

function copyValues(values: ChecklistValues): ChecklistValues {
  const items = listRows(values).map((row) => ({ ...row, id: randomUUID() }));
  return toChecklistValues({ title: values.title, items });
}

interface ChecklistEditorProps {
  sessionId: string;
  /** Undefined for a new checklist. */
  checklist: Checklist | undefined;
  /** Set once the checklist is deleted. It replaces the editor unless there are unsaved changes. */
  deletedScreen?: ReactElement;
}

export function ChecklistEditor({ sessionId, checklist, deletedScreen }: ChecklistEditorProps) {
  const client = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const canDeleteItem = useCanDeleteItem(sessionId);
  const isEditable = canEdit && !isOffline;
  const [activeId, setActiveId] = useState<string>();
  const editor = useItemEditor({
    noun: "checklist",
    item: checklist,
    isDeleted: deletedScreen !== undefined,
    newItemValues: toChecklistValues({ title: "", items: [createBlankRow()] }),
    toValues: toChecklistValues,
    getChanges,
    rebaseEdits: rebaseChecklistEdits,
    toFieldConflict: (conflict) => toFieldConflict(conflict, randomUUID),
    listTexts: (values) => [values.title, ...listRows(values).map(({ text }) => text)],
    create: (id, values) =>
      createChecklist(client, sessionId, { id, ...toChecklistFields(values) }),
    copyValues,
    update: (id, changes) => updateChecklist(client, id, changes),
    shouldSave: validateRows,
    errorFieldNames: ["title"],
  });
  const { itemId, form, values, hasChanges, isSaving, saveAndClose, closeEditor } = editor;
  const storedItems = checklist && !deletedScreen ? checklist.items : [];
  const { items, offlineCount, canToggle, toggleItem } = useChecklistToggles(
    sessionId,
    itemId,
    storedItems,
  );

  // A stored item is toggled at once, and a new one when it is saved.
  const storedDoneById = new Map(items.map(({ id, done }) => [id, done]));
  const rows = listRows(values).map((row) => ({
    ...row,
    done: storedDoneById.get(row.id) ?? row.done,
  }));
  const filledRows = rows.filter(hasText);
  const rowsError = getRowsError(filledRows);
  const progress = getProgress(filledRows);

  function changeDone({ id }: Row, done: boolean) {
    if (storedDoneById.has(id)) toggleItem(id, done);
    else editor.setValues(setRowDone(id, done));
  }

  function validateRows(): boolean {
    if (!rowsError) return true;
    playHaptic("error");
    showToast({ tone: "danger", message: rowsError });
    return false;
  }

  async function deleteAndClose() {
    await deleteChecklist(client, itemId);
    closeEditor();
  }

  if (deletedScreen && !hasChanges) return deletedScreen;
  return (
    <FormScreen
      title={checklist ? "Checklist" : "New checklist"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      isSaveDisabled={isOffline || (checklist !== undefined && !hasChanges)}
      banner={<EditorBanner sessionId={sessionId} editor={editor} canEdit={canEdit} />}
      actions={
        checklist &&
        !deletedScreen && (
          <ItemMenuButton
            kind="checklist"
            item={checklist}
            onDelete={isEditable && canDeleteItem(checklist.creatorId) ? deleteAndClose : undefined}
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
          {offlineCount > 0 && (
            <Tag tone="warning" icon={Clock} label={`${offlineCount} to send`} />
          )}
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
            onEdit={editor.setValues}
            activeId={activeId}
            onActiveIdChange={setActiveId}
            onChangeDone={changeDone}
          />
        </View>
      ) : (
        <View style={styles.items}>
          <ItemCheckboxes rows={filledRows} isDisabled={!canToggle} onChangeDone={changeDone} />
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
