import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Conversation } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import type { OutboxEntry } from "../../../client/outbox";

export function useOutboxEntries({ sessionId, cardMessageId }: Conversation): OutboxEntry[] {
  return useStore(
    useClient().outbox.store,
    useShallow(({ entries }) =>
      entries.filter(
        ({ message }) =>
          message.sessionId === sessionId &&
          (cardMessageId === undefined || message.replyToId === cardMessageId),
      ),
    ),
  );
}
