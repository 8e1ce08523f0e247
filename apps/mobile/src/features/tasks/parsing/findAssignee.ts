import type { User } from "../../../api/types";
import { LIMITS } from "../../../api/generated/limits";
import { compareAlphabetically, foldText } from "../../../lib/text";

/** "@" after a letter or digit belongs to an email address, and after "/" to a link. */
const MENTION_START = /(?<![a-z0-9/])[@＠](?=[\p{L}\p{N}]|$)/giu;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const POSSESSIVE_SUFFIX = /^['’]s\b/;

export interface PeopleContext {
  people: readonly User[];
  currentUserId: string;
  /** The suggestions that the user picked, latest first. They decide between equal names. */
  pickedUserIds: readonly string[];
}

export interface AssigneeMatch {
  /** The "@name" is `text.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
  /** Never empty. With several, the user has to choose. */
  candidates: User[];
}

/** The folded words of `text`, each after one space. */
function toWordKey(text: string): string {
  return Array.from(foldText(text).matchAll(WORD), ([word]) => ` ${word}`).join("");
}

/** Every line of a pasted list compares every name, so each is folded once. */
const nameKeys = new WeakMap<User, string>();

function getNameKey(person: User): string {
  const key = nameKeys.get(person) ?? `${toWordKey(person.displayName)} `;
  nameKeys.set(person, key);
  return key;
}

/** The people whom the start of `text` names: by the most whole words, or else by a word's start. */
function matchName(text: string, { people, currentUserId }: PeopleContext) {
  if (text === "") return { length: 0, candidates: [...people] };
  const findPeople = (key: string) => people.filter((person) => getNameKey(person).includes(key));

  const lengths = Array.from(text.matchAll(WORD), (word) => word.index + word[0].length);
  for (const length of [...lengths].reverse()) {
    const candidates = findPeople(`${toWordKey(text.slice(0, length))} `);
    if (candidates.length > 0) return { length, candidates };
  }
  const [length = 0] = lengths;
  const key = toWordKey(text.slice(0, length));
  const candidates =
    key === " me" ? people.filter(({ id }) => id === currentUserId) : findPeople(key);
  return { length, candidates };
}

/** The first "@name" in `text` that matches any of the people and is not in `ignoredPhrases`. */
export function findAssignee(
  text: string,
  context: PeopleContext,
  ignoredPhrases: readonly string[],
): AssigneeMatch | undefined {
  for (const { index: startIndex } of text.matchAll(MENTION_START)) {
    const nameIndex = startIndex + 1;
    const followingText = text.slice(nameIndex, nameIndex + LIMITS.displayName);
    const { length, candidates } = matchName(followingText, context);
    const endIndex = nameIndex + length;
    const isIgnored = ignoredPhrases.includes(text.slice(startIndex, endIndex));
    if (candidates.length === 0 || isIgnored || POSSESSIVE_SUFFIX.test(text.slice(endIndex))) {
      continue;
    }
    const [pickedPerson] = context.pickedUserIds.flatMap((userId) =>
      candidates.filter(({ id }) => id === userId),
    );
    candidates.sort((a, b) => compareAlphabetically(a.displayName, b.displayName));
    return {
      startIndex,
      endIndex,
      candidates: pickedPerson && length > 0 ? [pickedPerson] : candidates,
    };
  }
  return undefined;
}
