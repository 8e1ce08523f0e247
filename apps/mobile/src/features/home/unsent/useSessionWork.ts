import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClient } from "../../../client/hooks/useClient";
import { useDraftTexts } from "../../../client/hooks/useUnsentWork";
import { groupWorkBySession, type SessionWork } from "./sessionWork";

/** The unsent work of every session, the unreachable ones included. */
export function useSessionWork(): SessionWork[] {
  const client = useClient();
  const messages = useStore(client.outbox.store, ({ entries }) => entries);
  const uploads = useStore(client.uploads.store, ({ entries }) => entries);
  const taskEntries = useStore(client.unsentWork.taskQueue.store, ({ entries }) => entries);
  const drafts = useDraftTexts();
  const { sessions, isLoaded } = useStore(client.sessions.store);
  const orphanedDraftIds = useStore(
    client.content.store,
    useShallow((content) =>
      drafts
        .filter(
          ({ sessionId, cardMessageId }) =>
            cardMessageId && content[sessionId]?.items.message[cardMessageId]?.refId === null,
        )
        .map(({ id }) => id),
    ),
  );
  return groupWorkBySession(
    { messages, uploads, taskEntries, drafts },
    { sessions, isListLoaded: isLoaded, orphanedDraftIds },
  );
}

/** The stored text of the unsent work that the app could not read, or "" when there is none. */
export function useUnreadableWork(): string {
  return useStore(useClient().unsentWork.backupStore, (backups) =>
    Object.values(backups).join("\n\n"),
  );
}
