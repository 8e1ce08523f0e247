import { randomUUID } from "expo-crypto";

import { useClient } from "../../../client/hooks/useClient";
import { updateSubtasks } from "../../../client/mutations/checklists";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import {
  deleteRow,
  getRowsError,
  hasText,
  listRows,
  setRowDone,
  type Row,
} from "../../checklists/checklistForm";
import { useChecklistToggles } from "../../checklists/useChecklistToggles";
import { quoteTitle } from "../../items/showUndoToast";
import { listSubtaskFieldNames } from "../editor/editorValues";
import type { TaskEditorState } from "../editor/useTaskEditor";

/** The rows of a task's subtasks, and the actions that save them as they change. */
export function useSubtaskEditing(editor: TaskEditorState) {
  const client = useClient();
  const { sessionId, task, form, subtasks } = editor;
  const storedItems = (task && subtasks.checklist?.items) ?? [];
  const { items, offlineCount, canToggle, toggleItem } = useChecklistToggles(
    sessionId,
    subtasks.checklist?.id ?? "",
    storedItems,
  );
  const storedDoneById = new Map(items.map(({ id, done }) => [id, done]));
  const rows = listRows(editor.values).map((row) => ({
    ...row,
    done: storedDoneById.get(row.id) ?? row.done,
  }));

  async function saveRows(): Promise<boolean> {
    const values = form.getValues();
    if (getRowsError(listRows(values).filter(hasText))) return false;
    return editor.saveText(listSubtaskFieldNames(values));
  }

  /** A stored subtask's tick joins the offline queue. A new one's is saved with its text. */
  function changeDone({ id }: Row, done: boolean) {
    if (storedDoneById.has(id)) return toggleItem(id, done);
    editor.setValues(setRowDone(id, done));
    void saveRows();
  }

  async function saveDeletion({ id }: Row) {
    const index = items.findIndex((item) => item.id === id);
    const deletedItem = items[index];
    if (!(await saveRows()) || !task || !deletedItem) return;
    // The id of a deleted item cannot be used again.
    const item = { id: randomUUID(), text: deletedItem.text, done: deletedItem.done };
    const itemMoves = [{ id: item.id, afterId: items[index - 1]?.id ?? null }];
    const restoreItem = () => updateSubtasks(client, task.id, { items: [item], itemMoves });
    showToast({
      message: `Deleted ${quoteTitle(item.text)}`,
      action: { label: "Undo", onPress: () => void restoreItem().catch(showError) },
    });
  }

  /** A row that is left blank is removed. */
  function finishRow({ id }: Row) {
    // A paste or a deletion may have changed the row since the last render.
    const row = listRows(form.getValues()).find((candidate) => candidate.id === id);
    if (!row) return;
    if (hasText(row)) return void saveRows();
    editor.setValues(deleteRow(id));
    void saveDeletion(row);
  }

  return { rows, offlineCount, canToggle, changeDone, saveRows, saveDeletion, finishRow };
}
