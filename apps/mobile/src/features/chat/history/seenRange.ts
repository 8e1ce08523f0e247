import type { Message } from "../../../api/types";
import type { Row } from "./rows";

export interface SequenceRange {
  first: number;
  last: number;
}

export interface SeenRange extends SequenceRange {
  /** The list was at its end or jumped there, so later rows can appear without a scroll. */
  isAtLatest: boolean;
}

/** The consecutive sequences that `rows` (oldest first) show. It ends at a gap in `messages`. */
export function getVisibleRange(rows: Row[], messages: Message[]): SequenceRange | undefined {
  const delivered = rows.filter((row) => row.message !== undefined);
  const [firstRow, lastRow] = [delivered[0], delivered.at(-1)];
  if (!firstRow || !lastRow) return undefined;
  const first = firstRow.message.sequence;
  const maxSequence = lastRow.groupLine?.endSequence ?? lastRow.message.sequence;
  const sequences = new Set(messages.map(({ sequence }) => sequence));
  let last = first;
  while (last < maxSequence && sequences.has(last + 1)) last += 1;
  return { first, last };
}

/** Includes the rows that the user scrolled over, but not those that a jump or new messages skipped. */
export function extendSeenRange(seen: SeenRange | undefined, visible: SeenRange): SeenRange {
  if (!seen || (seen.isAtLatest && visible.first > seen.last + 1)) return visible;
  return {
    first: Math.min(seen.first, visible.first),
    last: Math.max(seen.last, visible.last),
    isAtLatest: visible.isAtLatest,
  };
}
