import type { Message } from "../../../api/types";
import { continuesCardGroup } from "../../../client/unread";
import { joinWithAnd } from "../../../lib/joinWithAnd";
import { formatNumber, pluralize } from "../../../lib/text";

/** A folded group shows this many cards. Shorter groups keep their full cards. */
const PREVIEW_SIZE = 3;
/** The most cards that one "Show more" adds. */
export const EXPANSION_SIZE = 50;

/** A card's place in a folded group. Each shown card is a row of its own. */
export interface GroupLine {
  /** On the first line: "Added 25 tasks". */
  title?: string;
  /** On the last line: the cards that the group hides. */
  hiddenIds?: string[];
  /** The last of the hidden cards that follow this one, or its own sequence. */
  endSequence: number;
}

export interface ListEntry {
  message: Message;
  groupLine?: GroupLine;
}

/** Whether `messages` (oldest first) begin with a group that older messages may belong to. */
export function isGroupStartMissing([oldest, next]: Message[]): boolean {
  return (oldest?.sequence ?? 0) > 1 && next !== undefined && continuesCardGroup(oldest, next);
}

function formatGroupTitle(cards: Message[], isPartial: boolean): string {
  const nouns = cards.map(({ kind }) => kind.replace("_card", ""));
  const phrases = [...new Set(nouns)].map((noun) => {
    const count = nouns.filter((other) => other === noun).length;
    return isPartial ? `${formatNumber(count)}+ ${noun}s` : pluralize(count, noun);
  });
  return `Added ${joinWithAnd(phrases)}`;
}

function foldGroup(
  cards: Message[],
  title: string,
  isKept: (card: Message) => boolean,
): ListEntry[] {
  const lines: Required<ListEntry>[] = [];
  const hiddenIds: string[] = [];
  cards.forEach((message, index) => {
    const previous = lines.at(-1);
    if (!previous || index < PREVIEW_SIZE || isKept(message)) {
      const groupLine = { title: previous ? undefined : title, endSequence: message.sequence };
      lines.push({ message, groupLine });
    } else {
      previous.groupLine.endSequence = message.sequence;
      hiddenIds.push(message.id);
    }
  });
  const lastLine = lines.at(-1);
  if (lastLine) lastLine.groupLine.hiddenIds = hiddenIds;
  return lines;
}

/**
 * Folds each author's consecutive cards. A card stays shown if it is in `shownIds`, is pinned, or
 * has a reaction or a reply. `firstUnreadId` starts a new group, below the unread divider.
 */
export function foldCardGroups(
  messages: Message[],
  { shownIds, firstUnreadId }: { shownIds: ReadonlySet<string>; firstUnreadId?: string },
): ListEntry[] {
  const groups: Message[][] = [];
  for (const message of messages) {
    const group = groups.at(-1);
    if (group && message.id !== firstUnreadId && continuesCardGroup(group.at(-1), message)) {
      group.push(message);
    } else {
      groups.push([message]);
    }
  }
  const quotedIds = new Set(messages.map(({ replyTo }) => replyTo?.id));
  const isKept = ({ id, pinnedAt, reactions }: Message) =>
    shownIds.has(id) || quotedIds.has(id) || pinnedAt !== null || reactions.length > 0;
  return groups.flatMap((group, index) => {
    if (group.length < PREVIEW_SIZE) return group.map((message) => ({ message }));
    const isPartial = index === 0 && isGroupStartMissing(group);
    return foldGroup(group, formatGroupTitle(group, isPartial), isKept);
  });
}
