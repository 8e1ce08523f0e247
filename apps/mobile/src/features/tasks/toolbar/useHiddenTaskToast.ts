import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { truncateText } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { matchesFilters, type TaskFilters } from "./taskFilters";

const MAX_TITLE_LENGTH = 40;

/** A next occurrence arrives before the completed task that names it, so its title identifies it. */
function continuesRepeat(task: Task, otherTasks: Task[]): boolean {
  return (
    task.recurrence !== null &&
    otherTasks.some(({ title, recurrence }) => recurrence !== null && title === task.title)
  );
}

/**
 * Shows a toast that opens a task which the user has just created and `filters` hide. `isEnabled`
 * must be false until every task is cached, because a task counts as new when it enters the cache.
 */
export function useHiddenTaskToast(
  sessionId: string,
  filters: TaskFilters,
  isEnabled: boolean,
): void {
  const navigation = useNavigation();
  const { content, userId } = useClient();

  useEffect(() => {
    if (!isEnabled) return;
    return content.store.subscribe((state, previousState) => {
      const tasks = state[sessionId]?.items.task;
      const previousTasks = previousState[sessionId]?.items.task;
      if (!tasks || !previousTasks || tasks === previousTasks) return;
      const hiddenTask = Object.values(tasks).find(
        (task) =>
          !(task.id in previousTasks) &&
          task.creatorId === userId &&
          !matchesFilters(task, filters, new Date()) &&
          !continuesRepeat(task, Object.values(previousTasks)),
      );
      if (!hiddenTask) return;
      showToast({
        message: `Your filters hide “${truncateText(hiddenTask.title, MAX_TITLE_LENGTH)}”`,
        action: {
          label: "Open",
          onPress: () => navigation.navigate("Task", { sessionId, taskId: hiddenTask.id }),
        },
      });
    });
  }, [content, filters, isEnabled, navigation, sessionId, userId]);
}
