import { useState } from "react";
import { useStore } from "zustand";

import type { Session } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import type { StoredFormat } from "../../../lib/storage";
import { canCreateTasks } from "../taskSessions";

export const LAST_SESSION_FORMAT: StoredFormat<string | null> = {
  key: "quickAddSessionId",
  version: 1,
  defaultValue: null,
};

function findDefaultSession(sessions: Session[], lastSessionId: string | null) {
  const candidates = sessions
    .filter(canCreateTasks)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return candidates.find(({ id }) => id === lastSessionId) ?? candidates[0];
}

/**
 * The session that tasks are added to: `initialSessionId`, that of the last quick add, or the most
 * recently active one. It is undefined while the user can create tasks in none.
 */
export function useQuickAddSession(
  initialSessionId: string | undefined,
  lastSessionId: string | null,
) {
  const [sessionId, setSessionId] = useState(initialSessionId);
  const defaultSessionId = useStore(
    useClient().sessions.store,
    ({ sessions }) => sessionId ?? findDefaultSession(Object.values(sessions), lastSessionId)?.id,
  );
  // The first default is kept, so that a new message elsewhere cannot change the session.
  if (sessionId === undefined && defaultSessionId !== undefined) setSessionId(defaultSessionId);
  return [defaultSessionId, setSessionId] as const;
}
