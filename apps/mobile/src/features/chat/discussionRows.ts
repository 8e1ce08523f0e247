import type { ReactElement } from "react";

import type { Message } from "../../api/types";
import type { Row } from "./history/rows";

/** Something other than a message that a discussion shows at its time, such as an activity entry. */
export interface DiscussionLine {
  id: string;
  createdAt: string;
  element: ReactElement;
}

/** The replies to `rootId`, the replies to those, and so on, oldest first. */
export function listDescendants(messages: Message[], rootId: string): Message[] {
  const ancestorIds = new Set([rootId]);
  const replies = messages.filter(({ replyTo }) => replyTo).sort((a, b) => a.sequence - b.sequence);
  // A reply's sequence is higher than its parent's, so one pass finds every depth.
  for (const { id, replyTo } of replies) {
    if (replyTo && ancestorIds.has(replyTo.id)) ancestorIds.add(id);
  }
  return replies.filter(({ id }) => id !== rootId && ancestorIds.has(id));
}

/** Merges two lists that are oldest first. Unsent rows stay last, and a row after a line has a header. */
export function insertLines(rows: Row[], lines: DiscussionLine[]): (Row | DiscussionLine)[] {
  const merged: (Row | DiscussionLine)[] = [];
  let remainingLines = lines;
  for (const row of rows) {
    const earlierLines = remainingLines.filter(
      ({ createdAt }) => !row.message || Date.parse(createdAt) <= row.createdAt,
    );
    remainingLines = remainingLines.filter((line) => !earlierLines.includes(line));
    merged.push(...earlierLines, earlierLines.length > 0 ? { ...row, hasHeader: true } : row);
  }
  return [...merged, ...remainingLines];
}
