import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Session } from "../../api/types";
import { isEmptyDirectSession } from "../../client/directSessions";
import { listDraftTexts } from "../../client/drafts";
import { useClient } from "../../client/hooks/useClient";

function listSessionIds(entries: { sessionId: string }[]): string[] {
  return entries.map(({ sessionId }) => sessionId);
}

/** A direct session is listed once it has a message, or something that the user has yet to send. */
export function useIsSessionListed(): (session: Session) => boolean {
  const { outbox, uploads, drafts } = useClient();
  const unsentSessionIds = new Set([
    ...useStore(
      outbox.store,
      useShallow(({ entries }) => listSessionIds(entries)),
    ),
    ...useStore(
      uploads.store,
      useShallow(({ entries }) => listSessionIds(entries)),
    ),
    ...useStore(
      drafts.store,
      useShallow((state) => listSessionIds(listDraftTexts(state))),
    ),
  ]);
  return (session) => !isEmptyDirectSession(session) || unsentSessionIds.has(session.id);
}
