import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import type { Task } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { LoadState } from "../common/LoadState";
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
  const navigation = useNavigation();
  const { item, isDeleted, query } = useItem(sessionId, "task", taskId);
  const task = useLastDefined(item);

  if (task && !isDeleted) return <TaskEditor sessionId={sessionId} task={task} />;
  return (
    <Screen>
      <ScreenHeader title="Task" />
      {isDeleted ? (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title="This task was deleted"
          message="Its discussion is still in the chat."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
}

/** A full reload of the session empties the cache for a moment, which must not reset the form. */
function useLastDefined(task: Task | undefined): Task | undefined {
  const [lastTask, setLastTask] = useState(task);
  if (task && task !== lastTask) setLastTask(task);
  return task ?? lastTask;
}
