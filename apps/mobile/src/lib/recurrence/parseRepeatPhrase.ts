import { add } from "date-fns/add";
import { addDays } from "date-fns/addDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";

import { parseApiDate, serializeApiDate } from "../calendarDate";
import type { DateContext } from "../dateParsing/dateParser";
import { findDueDate, type DueDateMatch } from "../dateParsing/findDueDate";
import { buildRule, createPattern, LAST_ORDINAL } from "./repeatPattern";
import type { RepeatEnd, RepeatPattern } from "./repeatPattern";
import { listScheduleMatches, NUMBER, parseNumber, type ScheduleMatch } from "./schedulePhrases";

const CLOCK_TIME = String.raw`\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\b\.?|\d{1,2}:\d\d\b|noon\b`;
/** A bare hour is a time only where no noun follows: not in "at 3 sites". */
const BARE_HOUR = String.raw`(?<=(?:at|by) )\d{1,2}(?:\.\d\d)?(?=\s*$|[,;!?]|\.(?!\d)| (?:[#@!]|(?:every|each|until|till|starting|from|for|with)\b))`;
const TIME = `(?:(?:at|by) |@ ?)?(${CLOCK_TIME}|${BARE_HOUR})`;
const TIME_AFTER = new RegExp(`^(?: (morning|afternoon|evening|night)s?)?,? ${TIME}`, "i");
const TIME_BEFORE = new RegExp(String.raw`(?<!\S)${TIME},? $`, "i");
const DEADLINE_PREFIX = /(?<!\S)(?:due by|due|by) $/i;
const COUNT = new RegExp(String.raw`^,? (?:for )?(${NUMBER}) times\b`, "i");
const DURATION = new RegExp(String.raw`^,? for (${NUMBER}) (day|week|month|year)s?\b`, "i");
const START = /^,? (?:starting|beginning|from)(?: on| from)? /i;
const UNTIL = /^,? (?:until|till|through|ending(?: on)?) /i;
/** Where an adverb can't be describing a noun. Quick add's tokens start with #, @ or !. */
const PHRASE_END = /^(?:\s*$|\s*[\n.,;:!?)#@]| (?:with|in|to|and|please)\b)/i;
/** After these words the phrase is part of the title: "the weekly", "a list for every day". */
const NON_REPEAT_PREFIX = /\b(?:the|an?|our|my|your|their|for|of|to|from|about|not) $/i;

export interface RepeatMatch extends DueDateMatch {
  /** For `createRecurrence`. `dueAt` is the first date. */
  rule: string;
}

interface Details {
  startIndex: number;
  endIndex: number;
  time?: Date;
  startDay?: Date;
  end?: RepeatEnd;
  duration?: Record<string, number>;
}

/**
 * The repeat that `text` states, such as "every Monday 9am" or "monthly on the 28th until June 30".
 * The phrases in `ignoredPhrases` are read as ordinary text.
 */
export function parseRepeatPhrase(
  text: string,
  context: DateContext,
  ignoredPhrases: readonly string[] = [],
): RepeatMatch | undefined {
  const ignoredRanges: Details[] = [];
  for (const schedule of listScheduleMatches(text)) {
    const details = readDetails(text, schedule, context);
    const { startIndex, endIndex } = details;
    if (ignoredPhrases.includes(text.slice(startIndex, endIndex))) ignoredRanges.push(details);
    if (ignoredRanges.some((range) => startIndex < range.endIndex && endIndex > range.startIndex)) {
      continue;
    }
    const isAdjective = endIndex === schedule.endIndex && !PHRASE_END.test(text.slice(endIndex));
    if (schedule.isAmbiguous && isAdjective) continue;
    if (NON_REPEAT_PREFIX.test(text.slice(0, startIndex))) continue;
    return buildMatch(schedule.fields, details, context.writtenAt);
  }
  return undefined;
}

/** Extends `schedule` by the time, start and end that stand beside it, in any order. */
function readDetails(text: string, schedule: ScheduleMatch, context: DateContext): Details {
  const details: Details = { startIndex: schedule.startIndex, endIndex: schedule.endIndex };
  const [timeBefore = "", clockTime] = TIME_BEFORE.exec(text.slice(0, details.startIndex)) ?? [];
  details.time = clockTime ? parseTime(clockTime, context) : undefined;
  if (details.time) details.startIndex -= timeBefore.length;
  details.startIndex -= DEADLINE_PREFIX.exec(text.slice(0, details.startIndex))?.[0].length ?? 0;

  const isEvening = /(?:evening|night)(?:s|ly)?$/i.test(text.slice(0, schedule.endIndex));
  for (;;) {
    const detail = readDetail(text.slice(details.endIndex), context, isEvening);
    if (!detail) return details;
    const { length, ...values } = detail;
    Object.assign(details, values, { endIndex: details.endIndex + length });
  }
}

function readDetail(
  suffix: string,
  context: DateContext,
  isEvening: boolean,
): (Partial<Details> & { length: number }) | undefined {
  const [timeText = "", dayPart = "", clockTime = ""] = TIME_AFTER.exec(suffix) ?? [];
  const isPm =
    (isEvening || /afternoon|evening|night/i.test(dayPart)) &&
    /^(?:\d|1[01])(?:[:.]\d\d)?$/.test(clockTime);
  const time = timeText && parseTime(isPm ? `${clockTime}pm` : clockTime, context);
  if (time) return { time, length: timeText.length };

  const [countText, count = ""] = COUNT.exec(suffix) ?? [];
  if (countText) {
    return { end: { type: "count", count: parseNumber(count) }, length: countText.length };
  }
  const [durationText, amount = "", unit = ""] = DURATION.exec(suffix) ?? [];
  if (durationText) {
    const duration = { [`${unit.toLowerCase()}s`]: parseNumber(amount) };
    return { duration, length: durationText.length };
  }
  const start = readDate(suffix, START, context);
  if (start) {
    return {
      startDay: start.date,
      ...(start.hasTime && { time: start.date }),
      length: start.length,
    };
  }
  const until = readDate(suffix, UNTIL, context);
  if (!until) return undefined;
  const end = { type: "date", lastDay: until.date } as const;
  return { end, ...(until.hasTime && { time: until.date }), length: until.length };
}

function parseTime(clockTime: string, context: DateContext): Date | undefined {
  const match = findDueDate(`at ${clockTime}`, context);
  return match && !match.dueAllDay ? new Date(match.dueAt) : undefined;
}

/** The date that directly follows `keyword` at the start of `suffix`. */
function readDate(suffix: string, keyword: RegExp, context: DateContext) {
  const keywordText = keyword.exec(suffix)?.[0];
  if (!keywordText) return undefined;
  const preposition = "by ";
  const match = findDueDate(preposition + suffix.slice(keywordText.length), context);
  if (match?.startIndex !== 0) return undefined;
  return {
    date: parseApiDate(match.dueAt, match.dueAllDay),
    hasTime: !match.dueAllDay,
    length: keywordText.length + match.endIndex - preposition.length,
  };
}

function isPatternDay(pattern: RepeatPattern, day: Date): boolean {
  const monthLength = getDaysInMonth(day);
  const isMonthDay = day.getDate() === Math.min(pattern.monthDay, monthLength);
  switch (pattern.frequency) {
    case "daily":
      return true;
    case "weekly":
      return pattern.weekdays.includes(day.getDay());
    case "yearly":
      return isMonthDay && day.getMonth() === pattern.month;
    case "monthly": {
      if (pattern.monthlyBy === "date") return isMonthDay;
      const isNthWeek =
        pattern.ordinal === LAST_ORDINAL
          ? day.getDate() > monthLength - 7
          : Math.ceil(day.getDate() / 7) === pattern.ordinal;
      return isNthWeek && day.getDay() === pattern.ordinalWeekday;
    }
  }
}

function buildMatch(fields: Partial<RepeatPattern>, details: Details, now: Date): RepeatMatch {
  const { time, startDay, duration, startIndex, endIndex } = details;
  const applyTime = (day: Date) =>
    time ? set(day, { hours: time.getHours(), minutes: time.getMinutes() }) : day;
  const hasPassedToday = time !== undefined && applyTime(startOfDay(now)) < now;

  let firstDay = startOfDay(startDay ?? addDays(now, hasPassedToday ? 1 : 0));
  // A phrase that names no day, such as "every week", means that of its start or of today.
  const pattern = createPattern(startDay ?? now, fields);
  while (!isPatternDay(pattern, firstDay)) firstDay = addDays(firstDay, 1);

  const end: RepeatEnd | undefined = duration
    ? { type: "date", lastDay: addDays(add(firstDay, duration), -1) }
    : details.end;
  return {
    rule: buildRule({ ...pattern, end: end ?? pattern.end }),
    dueAt: serializeApiDate(applyTime(firstDay), !time),
    dueAllDay: !time,
    startIndex,
    endIndex,
  };
}
