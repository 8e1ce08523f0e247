import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import type { Task } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { ItemScreenPlaceholder } from "../common/ItemPlaceholders";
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
    <TaskEditor sessionId={sessionId} initialValues={initialValues} />
  ) : (
    <SavedTask key={taskId} sessionId={sessionId} taskId={taskId} />
  );
}

function SavedTask({ sessionId, taskId }: { sessionId: string; taskId: string }) {
  const state = useItem(sessionId, "task", taskId);
  const task = useLastDefined(state.item);
  if (!task || state.isDeleted) return <ItemScreenPlaceholder name="Task" state={state} />;
  return <TaskEditor sessionId={sessionId} task={task} />;
}

/** A full reload of the session empties the cache for a moment, which must not reset the form. */
function useLastDefined(task: Task | undefined): Task | undefined {
  const [lastTask, setLastTask] = useState(task);
  if (task && task !== lastTask) setLastTask(task);
  return task ?? lastTask;
}
