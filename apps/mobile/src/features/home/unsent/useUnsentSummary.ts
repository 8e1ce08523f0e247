import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { listDraftTexts } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import type { QueueEntry } from "../../../client/persistentQueue";

export interface UnsentSummary {
  failedCount: number;
  pendingCount: number;
  /** The body of one of the session's drafts, preferring the chat's own. Empty without any. */
  draftBody: string;
}

/** Renders again only when this session's summary changes. */
export function useUnsentSummary(sessionId: string): UnsentSummary {
  const { outbox, uploads, drafts, unsentWork } = useClient();
  const selectEntries = ({ entries }: { entries: QueueEntry[] }) =>
    entries.filter((entry) => entry.sessionId === sessionId);
  const entries = [
    ...useStore(outbox.store, useShallow(selectEntries)),
    ...useStore(uploads.store, useShallow(selectEntries)),
    ...useStore(unsentWork.taskQueue.store, useShallow(selectEntries)),
  ];
  const draftBody = useStore(drafts.store, (state) => {
    const texts = listDraftTexts(state).filter((text) => text.sessionId === sessionId);
    return (texts.find((text) => !text.cardMessageId) ?? texts[0])?.body.trim() ?? "";
  });
  const failedCount = entries.filter(({ hasFailed }) => hasFailed).length;
  return { failedCount, pendingCount: entries.length - failedCount, draftBody };
}
