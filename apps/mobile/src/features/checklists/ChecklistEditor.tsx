import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { Checklist } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import {
  createChecklist,
  deleteChecklist,
  updateChecklist,
  type ChecklistFields,
} from "../../client/mutations/checklists";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { Checkbox } from "../../ui/Checkbox";
import { FieldError } from "../../ui/FieldError";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showToast } from "../../ui/overlays/showToast";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useItemEditor } from "../items/useItemEditor";
import {
  editRow,
  EMPTY_DRAFT,
  getChanges,
  getRowsError,
  hasText,
  insertRows,
  listRows,
  toChecklistFields,
  type Row,
} from "./draft";
import { createBlankRow, ItemListEditor } from "./ItemListEditor";
import { getProgress } from "./progress";
import { useChecklistToggles } from "./useChecklistToggles";

const NEW_CHECKLIST: ChecklistFields = { title: "", items: [] };

interface ChecklistEditorProps {
  sessionId: string;
  /** Undefined for a new checklist. */
  checklist: Checklist | undefined;
}

export function ChecklistEditor({ sessionId, checklist }: ChecklistEditorProps) {
  const client = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const saved = checklist ?? NEW_CHECKLIST;
  const [draft, setDraft] = useState(() =>
    checklist ? EMPTY_DRAFT : insertRows(EMPTY_DRAFT, [], 0, [createBlankRow()]),
  );
  const [activeId, setActiveId] = useState<string>();
  const { itemId, form, hasChanges, isSaving, saveAndClose, closeEditor } = useItemEditor({
    item: checklist,
    newItemValues: { title: "" },
    toValues: ({ title }) => ({ title }),
    getChanges: (_savedValues, { title }) => getChanges(saved, title, draft),
    create: (id, { title }) =>
      createChecklist(client, sessionId, { id, ...toChecklistFields([], title, draft) }),
    update: (id, changes) => updateChecklist(client, id, changes),
    shouldSave: validateRows,
    errorFieldNames: ["title"],
  });
  const { items, canToggle, toggleItem } = useChecklistToggles(sessionId, itemId, saved.items);

  const rows = listRows(items, draft);
  const filledRows = rows.filter(hasText);
  const rowsError = getRowsError(filledRows);
  const progress = getProgress(filledRows);

  function changeDone(row: Row, done: boolean) {
    if (items.some(({ id }) => id === row.id)) toggleItem(row.id, done);
    else setDraft(editRow(draft, { ...row, done }));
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

  return (
    <FormScreen
      title={checklist ? "Checklist" : "New checklist"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      isSaveDisabled={isOffline || (checklist !== undefined && !hasChanges)}
      banner={<OfflineBanner />}
      actions={
        checklist && (
          <ItemMenuButton
            kind="checklist"
            item={checklist}
            deleteWarning="It's removed for everyone, with all of its items. This can't be undone."
            onDelete={isEditable ? deleteAndClose : undefined}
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
              isDisabled={!canToggle}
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
