import { isSameDay } from "date-fns/isSameDay";

import type { Message } from "../../../api/types";
import type { OutboxEntry } from "../../../client/outbox";
import { foldCardGroups, type GroupLine, type ListEntry } from "./cardGroups";

const GROUP_INTERVAL_MS = 5 * 60_000;

/** gifted-chat requires the first four fields. */
export type Row = {
  _id: string;
  text: string;
  createdAt: number;
  user: { _id: string };
  hasHeader: boolean;
  isDayStart: boolean;
  groupLine?: GroupLine;
} & ({ message: Message; entry?: undefined } | { message?: undefined; entry: OutboxEntry });

interface RowSources {
  /** Oldest first. */
  messages: Message[];
  /** The user's unsent messages, which follow `messages`. */
  entries: OutboxEntry[];
  userId: string;
  firstUnreadId?: string;
  /** If set, groups of cards are folded, and these cards stay shown. */
  shownIds?: ReadonlySet<string>;
  /** In a discussion every message replies to this card, so none shows a quote. */
  cardMessageId?: string;
}

function isSameGroup(previous: Row | undefined, authorId: string, createdAt: number): boolean {
  return (
    previous?.user._id === authorId &&
    previous.message?.kind !== "system" &&
    createdAt - previous.createdAt <= GROUP_INTERVAL_MS
  );
}

/** The rows of a conversation, oldest first. */
export function buildRows(sources: RowSources): Row[] {
  const { messages, entries, userId, firstUnreadId, shownIds, cardMessageId } = sources;
  const rows: Row[] = [];

  function createRow(id: string, authorId: string, createdAt: number, replyToId?: string | null) {
    const isFirstUnread = id === firstUnreadId;
    const hasQuote = Boolean(replyToId) && replyToId !== cardMessageId;
    const previous = rows.at(-1);
    const isDayStart = !previous || !isSameDay(createdAt, previous.createdAt);
    const hasHeader =
      isDayStart || isFirstUnread || hasQuote || !isSameGroup(previous, authorId, createdAt);
    return { _id: id, text: "", createdAt, user: { _id: authorId }, hasHeader, isDayStart };
  }

  const listEntries: ListEntry[] = shownIds
    ? foldCardGroups(messages, { shownIds, firstUnreadId })
    : messages.map((message) => ({ message }));
  for (const { message, groupLine } of listEntries) {
    const { id, authorId, createdAt, replyTo } = message;
    const previous = rows.at(-1);
    const row = createRow(id, authorId, Date.parse(createdAt), replyTo?.id);
    // No header or day divider may split a group.
    const isInsideGroup = previous && groupLine && groupLine.title === undefined;
    const overrides = isInsideGroup && {
      hasHeader: false,
      isDayStart: false,
      createdAt: previous.createdAt,
    };
    rows.push({ ...row, ...overrides, message, groupLine });
  }
  const deliveredIds = new Set(messages.map((message) => message.id));
  for (const entry of entries.filter(({ message }) => !deliveredIds.has(message.id))) {
    // The device's clock must not put a day divider out of order.
    const createdAt = Math.max(Date.parse(entry.queuedAt), rows.at(-1)?.createdAt ?? 0);
    rows.push({
      ...createRow(entry.message.id, userId, createdAt, entry.message.replyToId),
      entry,
    });
  }
  return rows;
}
