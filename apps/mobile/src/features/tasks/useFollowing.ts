import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";

import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { setTaskFollowing } from "../../client/mutations/tasks";
import { getFollowingKey } from "../../client/queryKeys";

/** Whether the user follows `task`. `isFollowing` is undefined until it has loaded. */
export function useFollowing(task: Task) {
  const client = useClient();
  const query = useQuery({
    queryKey: getFollowingKey(task.sessionId, task.id),
    queryFn: () => client.api.get("/tasks/{taskId}/follow", { path: { taskId: task.id } }),
    // Another phone can change it, and no event reports that.
    staleTime: 0,
    enabled: useIsFocused(),
    // An assignment or a comment makes the user a follower.
    meta: { refetchIf: { "task:update": ({ id }) => id === task.id } },
  });
  const mutation = useMutation({
    mutationFn: (isFollowing: boolean) => setTaskFollowing(client, task, isFollowing),
  });
  const isFollowing = mutation.isPending ? mutation.variables : query.data?.isFollowing;
  return { isFollowing, mutation };
}
