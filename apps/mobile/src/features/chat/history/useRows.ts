import { replaceEqualDeep } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { Message } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import type { OutboxEntry } from "../../../client/outbox";
import { EXPANSION_SIZE } from "./cardGroups";
import { buildRows, type Row } from "./rows";

interface RowOptions {
  messages: Message[];
  entries: OutboxEntry[];
  firstUnreadId: string | undefined;
  /** Shown even if it is a folded card. */
  linkedId: string | undefined;
}

const previousRows = new WeakMap<Message | OutboxEntry, Row>();

/** Returns the previous row of the same message if it equals `row`, so that it does not render. */
function reuseRow(row: Row): Row {
  const source = row.message ?? row.entry;
  const reused = replaceEqualDeep(previousRows.get(source), row);
  previousRows.set(source, reused);
  return reused;
}

/** The list's rows, newest first, and the expansion of its folded groups. */
export function useRows({ messages, entries, firstUnreadId, linkedId }: RowOptions) {
  const { userId } = useClient();
  const [shownIds, setShownIds] = useState(() => new Set(linkedId ? [linkedId] : []));
  const [expandedId, setExpandedId] = useState<string>();
  const rows = useMemo(
    () => buildRows({ messages, entries, userId, firstUnreadId, shownIds }).map(reuseRow).reverse(),
    [entries, firstUnreadId, messages, shownIds, userId],
  );

  const expandGroup = useLatestCallback((messageId: string) => {
    const hiddenIds = rows.find(({ _id }) => _id === messageId)?.groupLine?.hiddenIds;
    setShownIds((ids) => new Set([...ids, ...(hiddenIds ?? []).slice(0, EXPANSION_SIZE)]));
    setExpandedId(hiddenIds?.[0]);
  });

  /** `expandedId` is the first card that the last expansion added. */
  return { rows, expandedId, expandGroup };
}
