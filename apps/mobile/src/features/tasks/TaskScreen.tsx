import type { StaticScreenProps } from "@react-navigation/native";

import type { Task } from "../../api/types";
import { useSessionValue } from "../../client/hooks/useSession";
import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { useEditedItem } from "../items/useEditedItem";
import { TaskEditor } from "./editor/TaskEditor";

type Props = StaticScreenProps<{
  sessionId: string;
  taskId?: string;
  initialValues?: Partial<Task>;
}>;

/** Shows and edits a task. Without `taskId` it creates one. */
export function TaskScreen({ route }: Props) {
  const { sessionId, taskId, initialValues } = route.params;
  return taskId === undefined ? (
    <NewTask sessionId={sessionId} initialValues={initialValues} />
  ) : (
    <SavedTask key={taskId} sessionId={sessionId} taskId={taskId} />
  );
}

function NewTask({ sessionId, initialValues }: Props["route"]["params"]) {
  // A session's only user is the default assignee, so the task is in My Tasks and has a reminder.
  const soleUserId = useSessionValue(sessionId, (session) =>
    session?.peopleCount === 1 ? session.ownerId : null,
  );
  const assigneeId = initialValues?.assigneeId ?? soleUserId;
  return <TaskEditor sessionId={sessionId} initialValues={{ ...initialValues, assigneeId }} />;
}

function SavedTask({ sessionId, taskId }: { sessionId: string; taskId: string }) {
  const state = useEditedItem(sessionId, "task", taskId);
  const placeholder = <ItemScreenPlaceholder kind="task" state={state} />;
  if (!state.item) return placeholder;
  const deletedScreen = state.isDeleted ? placeholder : undefined;
  return <TaskEditor sessionId={sessionId} task={state.item} deletedScreen={deletedScreen} />;
}
