import { useCallback, useMemo } from "react";

import { useUsers } from "../../client/hooks/useUser";
import { listMentionIds, type GetName } from "../../lib/mentionTokens";

/** Loads the people whom `body` mentions, and returns a lookup of their current names. */
export function useMentionNames(body: string): GetName {
  const users = useUsers(useMemo(() => listMentionIds(body), [body]));
  return useCallback((userId) => users.find((user) => user?.id === userId)?.displayName, [users]);
}
