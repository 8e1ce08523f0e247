import Copy from "lucide-react-native/icons/copy";
import FolderInput from "lucide-react-native/icons/folder-input";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { deleteTask } from "../../../client/mutations/tasks";
import { ItemMenuButton } from "../../items/ItemMenuButton";
import { getDeletionQualifier } from "../actions/describeTasks";
import { useTaskActions } from "../actions/useTaskActions";
import type { TaskEditorState } from "./useTaskEditor";

export function TaskMenuButton({ task, editor }: { task: Task; editor: TaskEditorState }) {
  const client = useClient();
  const { duplicateTask, moveToSession } = useTaskActions();
  const editActions = [
    { label: "Duplicate", icon: Copy, onPress: () => duplicateTask(task) },
    { label: "Move to session", icon: FolderInput, onPress: () => moveToSession([task]) },
  ];

  async function deleteAndClose() {
    await deleteTask(client, task.id);
    editor.closeEditor();
  }

  return (
    <ItemMenuButton
      kind="task"
      item={task}
      actions={editor.canEdit ? editActions : []}
      onDelete={editor.canEdit ? deleteAndClose : undefined}
      deletionQualifier={getDeletionQualifier([task])}
    />
  );
}
