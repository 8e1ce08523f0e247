import { useQuery } from "@tanstack/react-query";

import { fetchAllResults, type Api } from "../../api/http";
import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useReferencedItems } from "../../client/hooks/useContent";
import { toItemReferences } from "../../client/itemReferences";
import { getOverviewKey } from "../../client/queries";

const MY_TASKS_KEY = getOverviewKey("myTasks");

async function fetchMyTasks(api: Api): Promise<{ tasks: Task[] }> {
  return { tasks: await fetchAllResults((cursor) => api.get("/me/tasks", { query: { cursor } })) };
}

/**
 * The user's open and recently completed tasks, and those that await their approval. `tasks` is
 * undefined until the list has loaded.
 */
export function useMyTasks() {
  const { api, content } = useClient();
  const query = useQuery({
    queryKey: MY_TASKS_KEY,
    queryFn: () => content.loadItemsAcrossSessions(() => fetchMyTasks(api)).then(toItemReferences),
    meta: {
      // Archiving a session or changing its access sends only session:update.
      refetchOn: ["task:update", "task:delete", "session:update"],
      isPersisted: true,
      hasItemReferences: true,
    },
  });
  return { query, tasks: useReferencedItems("task", query.data) };
}
