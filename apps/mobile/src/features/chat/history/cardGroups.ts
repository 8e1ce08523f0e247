import type { Message } from "../../../api/types";
import { continuesCardGroup } from "../../../client/unread";
import { pluralize } from "../../../lib/text";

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

function formatGroupTitle(cards: Message[]): string {
  const nouns = cards.map(({ kind }) => kind.replace("_card", ""));
  const phrases = [...new Set(nouns)].map((noun) =>
    pluralize(nouns.filter((other) => other === noun).length, noun),
  );
  const leading = phrases.slice(0, -1).join(", ");
  return `Added ${leading && `${leading} and `}${phrases.at(-1)}`;
}

function foldGroup(cards: Message[], isKept: (card: Message) => boolean): ListEntry[] {
  const lines: Required<ListEntry>[] = [];
  const hiddenIds: string[] = [];
  cards.forEach((message, index) => {
    const previous = lines.at(-1);
    if (!previous || index < PREVIEW_SIZE || isKept(message)) {
      const title = previous ? undefined : formatGroupTitle(cards);
      lines.push({ message, groupLine: { title, endSequence: message.sequence } });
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
  return groups.flatMap((group) =>
    group.length < PREVIEW_SIZE ? group.map((message) => ({ message })) : foldGroup(group, isKept),
  );
}
