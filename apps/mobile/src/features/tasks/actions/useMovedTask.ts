import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { hasStatus } from "../../../api/errors";
import { useClient } from "../../../client/hooks/useClient";
import { getSessionKey } from "../../../client/queries";

/**
 * A task that moved is deleted from the cache of `sessionId`, and keeps its id. `newSessionId` is
 * the session that has it now, if the user can reach it. `isPending` is true until that is known.
 */
export function useMovedTask(sessionId: string, taskId: string) {
  const { api, content } = useClient();
  const deletionRevision = useStore(content.store, (state) =>
    state[sessionId]?.deletionRevisions.get(taskId),
  );
  const query = useQuery({
    queryKey: getSessionKey(sessionId, "movedTask", taskId, deletionRevision),
    async queryFn() {
      try {
        const task = await api.get("/tasks/{taskId}", { path: { taskId } });
        content.mergeItem("task", task);
        return task.sessionId === sessionId ? null : task.sessionId;
      } catch (error) {
        if (hasStatus(error, 404)) return null;
        throw error;
      }
    },
    enabled: deletionRevision !== undefined,
    // The task can move again without a change in this session.
    gcTime: 0,
  });
  return { newSessionId: query.data ?? null, isPending: query.isLoading };
}
