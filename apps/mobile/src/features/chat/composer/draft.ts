/** Converts and edits between the input's text, which has names, and a body, which has tokens. */
import type { User } from "../../../api/types";
import {
  formatMention,
  formatMentionToken,
  MENTION_TOKEN,
  type GetName,
} from "../../../lib/mentionTokens";
import { compareAlphabetically, foldText, matchesQuery } from "../../../lib/text";

export interface TextRange {
  start: number;
  end: number;
}

export interface Draft {
  text: string;
  /** In text order, without overlaps. */
  mentions: (TextRange & { userId: string })[];
}

export interface DraftChange {
  draft: Draft;
  cursor: number;
}

export interface MentionQuery extends TextRange {
  text: string;
}

export function parseDraft(body: string, getName: GetName): Draft {
  const draft: Draft = { text: "", mentions: [] };
  // Splitting on a pattern with one group alternates text and user ids.
  body.split(MENTION_TOKEN).forEach((part, index) => {
    const start = draft.text.length;
    const isUserId = index % 2 === 1;
    draft.text += isUserId ? formatMention(getName(part)) : part;
    if (isUserId) draft.mentions.push({ start, end: draft.text.length, userId: part });
  });
  return draft;
}

export function serializeDraft({ text, mentions }: Draft): string {
  return mentions.reduceRight(
    (body, { start, end, userId }) =>
      body.slice(0, start) + formatMentionToken(userId) + body.slice(end),
    text,
  );
}

function isOverlapping(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}

/** A mention that `range` overlaps becomes ordinary text. */
function replaceRange(draft: Draft, range: TextRange, replacement: string): DraftChange {
  const shift = replacement.length - (range.end - range.start);
  const text = draft.text.slice(0, range.start) + replacement + draft.text.slice(range.end);
  const mentions = draft.mentions
    .filter((mention) => !isOverlapping(mention, range))
    .map((mention) =>
      mention.start < range.end
        ? mention
        : { ...mention, start: mention.start + shift, end: mention.end + shift },
    );
  return { draft: { text, mentions }, cursor: range.end + shift };
}

/** The range of `draft.text` that was replaced to give `newText`. */
function findEditedRange(draft: Draft, newText: string, selection: TextRange): TextRange {
  const { text, mentions } = draft;
  const sharedLength = Math.min(text.length, newText.length);
  let prefix = 0;
  while (prefix < sharedLength && text[prefix] === newText[prefix]) prefix += 1;
  let suffix = 0;
  while (suffix < sharedLength && text.at(-1 - suffix) === newText.at(-1 - suffix)) suffix += 1;
  if (prefix + suffix < sharedLength) return { start: prefix, end: text.length - suffix };

  // Next to repeated characters, an edit has several possible start indexes. The selection
  // only breaks ties, because iOS may report it before the text and Android after it.
  const deletedLength = text.length - sharedLength;
  const candidates = Array.from({ length: prefix + suffix - sharedLength + 1 }, (_, index) => ({
    start: prefix - index,
    end: prefix - index + deletedLength,
  }));
  function getCost({ start, end }: TextRange): number {
    const splitsMention = [start, end].some((position) =>
      mentions.some((mention) => mention.start < position && position < mention.end),
    );
    return (splitsMention ? text.length + 1 : 0) + Math.abs(end - selection.end);
  }
  return candidates.reduce((best, range) => (getCost(range) < getCost(best) ? range : best));
}

/** Applies what the input reported. `selection` is the last one known before the change. */
export function applyTextChange(draft: Draft, newText: string, selection: TextRange): DraftChange {
  const range = findEditedRange(draft, newText, selection);
  const keptSuffixLength = draft.text.length - range.end;
  return replaceRange(draft, range, newText.slice(range.start, newText.length - keptSuffixLength));
}

// "@" after a Latin letter or digit is part of an email address.
const MENTION_QUERY = /(?<![a-z0-9])[@＠](?!\s)([^@＠\n]{0,80})$/i;

/** The "@name" that is being typed at `cursor`, if any. */
export function findMentionQuery(draft: Draft, cursor: number): MentionQuery | undefined {
  const match = MENTION_QUERY.exec(draft.text.slice(0, cursor));
  if (!match) return undefined;
  const query = { start: match.index, end: cursor, text: match[1] ?? "" };
  return draft.mentions.some((mention) => isOverlapping(mention, query)) ? undefined : query;
}

/** Replaces `query` with `label` and one space. */
export function completeQuery(draft: Draft, query: TextRange, label: string): DraftChange {
  const range = { start: query.start, end: query.end + Number(draft.text[query.end] === " ") };
  return replaceRange(draft, range, `${label} `);
}

export function insertMention(draft: Draft, query: TextRange, user: User): DraftChange {
  const label = formatMention(user.displayName);
  const { draft: replaced, cursor } = completeQuery(draft, query, label);
  const mention = { start: query.start, end: query.start + label.length, userId: user.id };
  const mentions = [...replaced.mentions, mention].sort((a, b) => a.start - b.start);
  return { draft: { text: replaced.text, mentions }, cursor };
}

/** The `people` whose name contains `query`, those whose name starts with it first. */
export function suggestPeople<Person extends User>(people: Person[], query: string): Person[] {
  const getRank = (person: Person) =>
    Number(!foldText(person.displayName).startsWith(foldText(query)));
  return people
    .filter((person) => matchesQuery(person.displayName, query))
    .sort((a, b) => getRank(a) - getRank(b) || compareAlphabetically(a.displayName, b.displayName));
}
