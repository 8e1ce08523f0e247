import type { Task } from "../../../api/types";
import { useContentQuery, useItems } from "../../../client/hooks/useContent";

/** The checklist that holds the subtasks of `task`, fetched only when it is not cached. */
export function useSubtasks(sessionId: string, task: Task | undefined) {
  const taskId = task?.id ?? "";
  const checklist = Object.values(useItems(sessionId, "checklist")).find(
    (candidate) => candidate.taskId === taskId,
  );
  const isMissing = !checklist && task !== undefined && task.subtaskCount > 0;
  const query = useContentQuery({
    sessionId,
    key: ["subtasks", taskId],
    enabled: isMissing,
    async load(api) {
      const page = await api.get("/tasks/{taskId}/subtasks", { path: { taskId } });
      return { checklists: page.results };
    },
  });
  return { checklist, isMissing, query };
}
