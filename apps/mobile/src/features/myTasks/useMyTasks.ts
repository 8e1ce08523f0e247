import { useQuery } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Task } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { getOverviewKey } from "../../client/queries";

const MY_TASKS_KEY = getOverviewKey("myTasks");

/** The user's open and recently completed tasks, and those that await their approval. */
export function useMyTasks() {
  const { api } = useClient();
  return useQuery({
    queryKey: MY_TASKS_KEY,
    queryFn: () => fetchAllResults((cursor) => api.get("/me/tasks", { query: { cursor } })),
    // Archiving a session or changing its access sends only session:update.
    meta: { refetchOn: ["task:update", "task:delete", "session:update"], isPersisted: true },
  });
}

/** Shows a saved task at once. The refetch replaces any request that predates the save. */
export function mergeMyTask({ queryClient }: Client, task: Task) {
  queryClient.setQueryData<Task[]>(
    MY_TASKS_KEY,
    (tasks) => tasks && [...tasks.filter(({ id }) => id !== task.id), task],
  );
  void queryClient.invalidateQueries({ queryKey: MY_TASKS_KEY });
}
