import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useItemsAcrossSessions } from "../../client/hooks/useContent";
import { toItemReferences } from "../../client/itemReferences";
import { getOverviewKey } from "../../client/queries";
import { isMyTask } from "./membership";

const MY_TASKS_KEY = getOverviewKey("myTasks");

async function fetchMyTasks(api: Api): Promise<{ tasks: Task[] }> {
  return { tasks: await fetchAllResults((cursor) => api.get("/me/tasks", { query: { cursor } })) };
}

/**
 * The user's open and recently completed tasks, and those that await their approval. `tasks` is
 * undefined until the list has loaded. From then on it follows the content cache.
 */
export function useMyTasks() {
  const { api, content, userId } = useClient();
  const query = useQuery({
    queryKey: MY_TASKS_KEY,
    queryFn: () => content.loadItemsAcrossSessions(() => fetchMyTasks(api)).then(toItemReferences),
    meta: {
      refetchOnMissed: ["task:update"],
      isPersisted: true,
      hasItemReferences: true,
    },
  });
  const { data, dataUpdatedAt } = query;
  const tasks = useItemsAcrossSessions(
    "task",
    useCallback((task: Task) => isMyTask(task, userId, dataUpdatedAt), [userId, dataUpdatedAt]),
  );
  return { query, tasks: data && tasks };
}
