import type { ParsedResult } from "chrono-node/en";
import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { setHours } from "date-fns/setHours";
import { startOfMinute } from "date-fns/startOfMinute";

import { serializeApiDate } from "../calendarDate";
import { END_OF_DAY, parseDates, PHRASE_END, type DateContext } from "./dateParser";
import { getNextWeekStart } from "./nextWeek";

type ParsedComponents = ParsedResult["start"];

/** A date without a year that passed this recently refers to the past, not to next year. */
const RECENT_PAST_DAY_COUNT = 30;
/** "At 5" means 17:00, and "at 9" means 09:00. */
const LAST_IMPLIED_PM_HOUR = 7;

const PREPOSITIONS = new RegExp(
  `(?:\\b(?:(?:is )?due(?: date)?|deadline(?: is)?|by|before|until|till|no later than|on or before|between|on|at|for|${END_OF_DAY})[: ]+|@ ?)+(?:the )?$`,
  "i",
);
const DEADLINE_PREPOSITION = /\b(?:due|deadline|by|before|until|till|later than)\b/i;
/** After these words a date is not a deadline: "the Monday report", "notes from Friday". */
const NON_DEADLINE_PREFIX =
  /(?:\b(?:the|an?|our|my|your|from|since|of|about|to|after|every|each|happy|good|black|cyber|palm|easter|was|were) |[#_-]|(?<!day|mon|tue|wed|thu|fri)\/)$/i;
const NON_DEADLINE_SUFFIX =
  /^(?:['’]s\b|[%_]|\/(?!(?:mon|tue|wed|thu|fri|sat|sun|tomorrow))|-\p{L}| (?:was|is(?! (?:the deadline|fine|ok))) )/iu;
const NON_DEADLINE_PHRASE =
  /^(?:now|morning|afternoon|evening|night|weekday)$|^(?:for|after|[+-])|\b(?:last|past|ago|later|earlier|secs?|seconds?|a min(?:ute)?|(?:this|next) year|this month)\b/i;
/** These are dates only after a preposition: "sat down", "1/2 cup", "16:10 screens". */
const AMBIGUOUS_PHRASE = /^(?:sat|sun|weekend|cob|[\d\s/.:-]{1,7})$/i;

/** These are also names and nouns: "Sun Li", "sat nav". */
const AMBIGUOUS_WEEKDAY = /^(?:sat|sun)$/i;
const STARTS_WITH_PHRASE_END = new RegExp(`^${PHRASE_END}`, "i");
const STARTS_WITH_CAPITALIZED_WORD = /^ \p{Lu}\p{Ll}/u;
const CAPITALIZED_WORDS = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*$/u;
/** A capitalized word that does not start a sentence. */
const ENDS_WITH_PROPER_NOUN = /[^.!?:\n] \p{Lu}\p{L}+ $/u;
const ENDS_WITH_ACRONYM = /\b[A-Z]{2,} $/;
const HAS_LOWERCASE_WORD = /(?:^|\s)\p{Ll}/u;
/** Joins two dates into one phrase: "by Thursday or Friday". */
const ALTERNATIVE_SEPARATOR = /^(?:,? (?:or|and) |, | ?\/ ?)(?:(?:on|by|at|the|early|maybe) )*$/i;
/** Words after a date that belong to its phrase. */
const QUALIFIERS = new RegExp(
  `^(?:,? (?:at the latest|latest|or (?:so|sat|sun|earlier|sooner|before|(?:the )?\\d{1,2}(?:st|nd|rd|th)?))(?=${PHRASE_END}))+`,
  "i",
);

export interface DueDateMatch {
  dueAt: string;
  dueAllDay: boolean;
  /** The date's words with their preposition are `text.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
}

/**
 * The due date that `text` states. An explicit deadline ("by Friday") takes precedence. The phrases
 * in `ignoredPhrases` are read as ordinary text.
 */
export function findDueDate(
  text: string,
  context: DateContext,
  ignoredPhrases: readonly string[] = [],
): DueDateMatch | undefined {
  const candidates = parseDates(text, context).flatMap(
    (result) => toDueDateMatch(text, result, context.writtenAt) ?? [],
  );
  const matches = mergeAlternatives(text, candidates)
    .map((match) => includeQualifiers(text, match))
    .filter(
      ({ startIndex, endIndex }) => !ignoredPhrases.includes(text.slice(startIndex, endIndex)),
    );
  const deadline = matches.find(({ startIndex, endIndex }) =>
    DEADLINE_PREPOSITION.test(text.slice(startIndex, endIndex)),
  );
  // "Tuesday" yields to the other date in "Book Ruby Tuesday for Friday".
  const standalone = matches.find(
    ({ startIndex, endIndex }) =>
      !ENDS_WITH_PROPER_NOUN.test(text.slice(0, startIndex)) ||
      !/^[A-Z][a-z]+day$/.test(text.slice(startIndex, endIndex)),
  );
  return deadline ?? standalone ?? matches[0];
}

/** Makes "Thursday or Friday" one match. Its date is the first, unless only the second has a time. */
function mergeAlternatives(text: string, candidates: DueDateMatch[]): DueDateMatch[] {
  const matches: DueDateMatch[] = [];
  for (const candidate of candidates) {
    const previous = matches.at(-1);
    if (
      !previous ||
      !ALTERNATIVE_SEPARATOR.test(text.slice(previous.endIndex, candidate.startIndex))
    ) {
      matches.push(candidate);
      continue;
    }
    const due = previous.dueAllDay && !candidate.dueAllDay ? candidate : previous;
    matches[matches.length - 1] = {
      ...due,
      startIndex: previous.startIndex,
      endIndex: candidate.endIndex,
    };
  }
  return matches;
}

function includeQualifiers(text: string, match: DueDateMatch): DueDateMatch {
  const qualifiers = QUALIFIERS.exec(text.slice(match.endIndex))?.[0] ?? "";
  return { ...match, endIndex: match.endIndex + qualifiers.length };
}

/** Whether `phrase` is the start of a name: "Sun Li", "Friday Night Lights", "end of June party". */
function isPartOfName(
  prefix: string,
  phrase: string,
  suffix: string,
  preposition: string,
): boolean {
  const isDeadline = DEADLINE_PREPOSITION.test(preposition);
  const isBeforeCapital = STARTS_WITH_CAPITALIZED_WORD.test(suffix);
  if (STARTS_WITH_PHRASE_END.test(suffix) && !isBeforeCapital) return false;
  if (AMBIGUOUS_WEEKDAY.test(phrase)) return isBeforeCapital || !isDeadline;
  if (/^end of/i.test(phrase)) return preposition === "";
  const words = phrase.replace(/^(?:on|this|next) /i, "");
  // A sentence's first word is capitalized anyway: "Tomorrow Ben presents".
  const isFirstWord = /(?:^|[\n.!?:])\s*$/.test(prefix) && !words.includes(" ");
  return isBeforeCapital && CAPITALIZED_WORDS.test(words) && !isDeadline && !isFirstWord;
}

/**
 * Whether `phrase` ends a name: "USA Today", "an ad in Psychology Today". These words are otherwise
 * capitalized only in title case. A weekday always is, so "Call Ben Friday" stays a date.
 */
function isEndOfName(prefix: string, phrase: string): boolean {
  if (!/^To(?:day|morrow|night)$/.test(phrase)) return false;
  return (
    ENDS_WITH_ACRONYM.test(prefix) ||
    (ENDS_WITH_PROPER_NOUN.test(prefix) && HAS_LOWERCASE_WORD.test(prefix))
  );
}

function toDueDateMatch(
  text: string,
  result: ParsedResult,
  writtenAt: Date,
): DueDateMatch | undefined {
  // chrono includes adjacent spaces, commas and parentheses in some results.
  const phrase = result.text.replace(/^[\s,(]+|[\s,)]+$/g, "");
  const phraseIndex = result.index + result.text.indexOf(phrase);
  const endIndex = phraseIndex + phrase.length;
  const prefix = text.slice(0, phraseIndex);
  const suffix = text.slice(endIndex);
  const preposition = PREPOSITIONS.exec(prefix)?.[0] ?? "";
  // "By the weekend" and "on the 3rd" are dates, but "for the Monday meeting" is not.
  const isArticleAllowed = /^(?:\d+(?:st|nd|rd|th)|end|weekend)\b/i.test(phrase);
  const hasPreposition = preposition !== "" && (isArticleAllowed || !/the $/i.test(preposition));

  if (NON_DEADLINE_PHRASE.test(phrase) || NON_DEADLINE_SUFFIX.test(suffix)) return;
  if (!hasPreposition && (NON_DEADLINE_PREFIX.test(prefix) || AMBIGUOUS_PHRASE.test(phrase)))
    return;
  if (isMonthName(result) || isPartOfName(prefix, phrase, suffix, preposition)) return;
  if (isEndOfName(prefix, phrase)) return;

  const hasTime = result.start.isCertain("hour") && !/midnight/i.test(phrase);
  const components = hasTime ? result.start : (result.end ?? result.start);
  const parsedDate = hasTime
    ? getParsedTime(components, phrase)
    : getParsedDay(components, phrase, writtenAt);
  const date = getNextOccurrence(parsedDate, components, hasTime, writtenAt);
  if (!date) return;
  return {
    dueAt: serializeApiDate(date, !hasTime),
    dueAllDay: !hasTime,
    startIndex: phraseIndex - preposition.length,
    endIndex,
  };
}

/** A month without a day: "march on", "ask April". */
function isMonthName({ start }: ParsedResult): boolean {
  const isRelative = start.tags().has("result/relativeDate");
  return start.isCertain("month") && !start.isCertain("day") && !isRelative;
}

/** A phrase that names no day, such as "midnight", means the day on which it was written. */
function getParsedDay(components: ParsedComponents, phrase: string, writtenAt: Date): Date {
  if (/^next week$/i.test(phrase)) return getNextWeekStart(writtenAt);
  const units = ["day", "weekday", "month"] as const;
  return units.some((unit) => components.isCertain(unit)) ? components.date() : writtenAt;
}

function getParsedTime(components: ParsedComponents, phrase: string): Date {
  const date = startOfMinute(components.date());
  const isAmbiguous = !components.isCertain("meridiem") && !/morning|\b0\d[:.]/i.test(phrase);
  const hour = date.getHours();
  return isAmbiguous && hour >= 1 && hour <= LAST_IMPLIED_PM_HOUR
    ? setHours(date, hour + 12)
    : date;
}

/**
 * The next occurrence of `date`, or undefined for a date in the past. chrono's `forwardDate` option
 * is not used, because after noon it moves today's own weekday or date by a week or a year.
 */
function getNextOccurrence(
  date: Date,
  components: ParsedComponents,
  hasTime: boolean,
  writtenAt: Date,
): Date | undefined {
  const daysAgo = differenceInCalendarDays(writtenAt, date);
  const isInPast = hasTime ? date < writtenAt : daysAgo > 0;
  if (!isInPast) return date;
  if (!components.isCertain("day")) return addDays(date, components.isCertain("weekday") ? 7 : 1);
  if (daysAgo === 0) return date;
  const isNextYear = !components.isCertain("year") && daysAgo > RECENT_PAST_DAY_COUNT;
  return isNextYear ? addYears(date, 1) : undefined;
}
