import type { ParsedResult } from "chrono-node/en";
import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { setHours } from "date-fns/setHours";
import { startOfMinute } from "date-fns/startOfMinute";

import { serializeApiDate } from "../calendarDate";
import { END_OF_DAY, parseDates, type DateContext } from "./dateParser";

type ParsedComponents = ParsedResult["start"];

/** A date without a year that passed this recently refers to the past, not to next year. */
const RECENT_PAST_DAY_COUNT = 30;
/** "At 5" means 17:00, and "at 9" means 09:00. */
const LAST_IMPLIED_PM_HOUR = 7;

const PREPOSITIONS = new RegExp(
  `(?:\\b(?:(?:is )?due(?: date)?|deadline(?: is)?|by|before|until|till|no later than|on|at|for|${END_OF_DAY})[: ]+|@ ?)+(?:the )?$`,
  "i",
);
const DEADLINE_PREPOSITION = /\b(?:due|deadline|by|before|until|till|later than)\b/i;
/** After these words a date is not a deadline: "the Monday report", "notes from Friday". */
const NON_DEADLINE_PREFIX =
  /(?:\b(?:the|an?|our|my|your|from|since|of|about|to|after|every|each|happy|black|cyber|was|were) |[#/_-])$/i;
const NON_DEADLINE_SUFFIX = /^(?:['’]s\b|[%/_]|-\p{L}| (?:was|is(?! (?:the deadline|fine|ok))) )/u;
const NON_DEADLINE_PHRASE =
  /^(?:now|morning|afternoon|evening|night|weekday)$|^(?:for|after|[+-])|\b(?:last|past|ago|later|earlier|secs?|seconds?|a min(?:ute)?|(?:this|next) year|this month)\b/i;
/** These are dates only after a preposition: "sat down", "1/2 cup", "16:10 screens". */
const AMBIGUOUS_PHRASE = /^(?:sat|sun|weekend|cob|[\d\s/.:-]{1,7})$/i;

export interface DueDateMatch {
  dueAt: string;
  dueAllDay: boolean;
  /** The date's words with their preposition are `text.slice(startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
}

/** The due date that `text` states. An explicit deadline ("by Friday") takes precedence. */
export function findDueDate(text: string, context: DateContext): DueDateMatch | undefined {
  const matches = parseDates(text, context).flatMap(
    (result) => toDueDateMatch(text, result, context.writtenAt) ?? [],
  );
  const deadline = matches.find(({ startIndex, endIndex }) =>
    DEADLINE_PREPOSITION.test(text.slice(startIndex, endIndex)),
  );
  return deadline ?? matches[0];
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
  const preposition = PREPOSITIONS.exec(prefix)?.[0] ?? "";
  // "By the weekend" and "on the 3rd" are dates, but "for the Monday meeting" is not.
  const isArticleAllowed = /^(?:\d+(?:st|nd|rd|th)|end|weekend)\b/i.test(phrase);
  const hasPreposition = preposition !== "" && (isArticleAllowed || !/the $/i.test(preposition));

  if (NON_DEADLINE_PHRASE.test(phrase) || NON_DEADLINE_SUFFIX.test(text.slice(endIndex))) return;
  if (!hasPreposition && (NON_DEADLINE_PREFIX.test(prefix) || AMBIGUOUS_PHRASE.test(phrase)))
    return;
  if (isMonthName(result)) return;

  const hasTime = result.start.isCertain("hour") && !/midnight/i.test(phrase);
  const components = hasTime ? result.start : (result.end ?? result.start);
  const parsedDate = hasTime
    ? getParsedTime(components, phrase)
    : getParsedDay(components, writtenAt);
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
function getParsedDay(components: ParsedComponents, writtenAt: Date): Date {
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
