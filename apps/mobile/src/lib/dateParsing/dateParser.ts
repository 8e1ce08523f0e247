/** chrono's English parser, extended with the phrases that teams use for deadlines. */
import { casual, type ParsedResult, type Parser } from "chrono-node/en";
import { addDays } from "date-fns/addDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { isFriday } from "date-fns/isFriday";

const WEEKDAY = "(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?";
const MONTH_PREFIX = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec";
const WORD_AFTER_HOUR = `(?:[ap]\\.?m|o'?clock|on|in|of|this|next|today|tonight|tomorrow|sharp|please|pls|and|or|so|if|${WEEKDAY})\\b|${MONTH_PREFIX}`;

const DATE_START = `${WEEKDAY}\\b|${MONTH_PREFIX}|today|tomorrow|next |this |\\d+(?:[/.-]\\d|st|nd|rd|th| (?:${MONTH_PREFIX}))`;

const MONTH_NAME =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";

/** Matches where a phrase ends. A noun after "the 3rd" or "Sun" would make it no date. */
export const PHRASE_END = String.raw`\s*(?:$|[\n.,;:!?)(–—]|-\s|(?:at|please|pls|thanks|so|and|or|but|if|because|since|as|to|for|with|in|before|then|when|while|unless|otherwise|latest|i|we|you|it|they)\b)`;

export const END_OF_DAY = "eod|cob|end of (?:the )?day|close of business";

/** Text that chrono would misread as part of a date. */
const NON_DATE_PATTERNS = [
  // Mention tokens, links, email addresses and file names.
  /<@[^>]+>|(?<!\S)\S+(?:\w@\w|:\/\/|\w\.[a-z]{2})\S*/g,
  // A quoted name: 'watch "Friday Night Dinner"'.
  /(?<!\w)["“][^"“”\n]{1,40}["”]/g,
  // The end of a name, before the real date: "Ruby Tuesday tomorrow".
  /(?<=[A-Z][a-z]+ )[A-Z][a-z]+day(?= (?:today|tonight|tomorrow)\b)/g,
  // Well-known names with a weekday. No rule tells them from "at Starbucks Tuesday".
  /\b(?:(?<=\bat )Ruby Tuesday|TGI Fridays?|(?:Shrove|Giving) Tuesday|Maundy Thursday)\b/gi,
  // A quantity: "look at 3 options", "by Friday 10 copies".
  new RegExp(`(?<=(?:\\bat|day|tomorrow) )\\d+(?= (?!${WORD_AFTER_HOUR})[a-z])`, "gi"),
  // A range of numbers: "rows 10-12".
  new RegExp(`(?<![\\d:-])\\d+-\\d+(?![\\d:-]| ?(?:[ap]\\.?m\\b|${MONTH_PREFIX}))`, "gi"),
  // The verb: "10 may be wrong".
  /(?<!end of )\bmay(?= (?!at\b|please\b)[a-z])/g,
  // Words that are also time zone abbreviations: "by 5pm get it done".
  /\b(?:art|bot|cat|cot|east|eat|get|met|pet|vet|west|wet)\b/g,
];

const CLOCK_TIME = String.raw`\d{1,2}(?:[:.]\d\d|\s?[ap]\.?m\b)|noon\b|eod\b`;
const DAY_FIRST_DATE = /(?<![\d/.-])(\d{1,2})(\/|[.-](?=\d{1,2}[.-]\d{4}))(\d{1,2})\b/g;
const END_OF_DAY_PHRASE = new RegExp(`\\b(?:${END_OF_DAY})\\b(?! (?:on )?(?:${DATE_START}))`, "i");
const END_OF_MONTH_PHRASE = new RegExp(`\\bend of (${MONTH_NAME})(?: (20\\d\\d))?\\b(?! \\d)`, "i");
const DAY_OF_MONTH_PHRASE = new RegExp(
  `(?:\\b${WEEKDAY},? (?:the )?|(?<=\\b(?:by|on|before|due|until) the ))(3[01]|[12]\\d|[1-9])(?:st|nd|rd|th)( of next month)?(?=${PHRASE_END})`,
  "i",
);
const BY_BEFORE_TIME = new RegExp(`\\bby(?= (?:${CLOCK_TIME}))`, "gi");
const AT_SIGN_BEFORE_TIME = new RegExp(`@(?= ?(?:${CLOCK_TIME}))`, "gi");
const NEXT_WEEK_WEEKDAY = new RegExp(`\\b(next week) (${WEEKDAY})\\b`, "gi");

function toComponents(date: Date) {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

function findNextDay(start: Date, isMatch: (date: Date) => boolean) {
  let date = start;
  while (!isMatch(date)) date = addDays(date, 1);
  return toComponents(date);
}

/** Without `year`, the end of the next month that has the name `monthName`. */
function findMonthEnd(start: Date, monthName: string, year: string | undefined) {
  const monthIndex = MONTH_PREFIX.split("|").indexOf(monthName.slice(0, 3).toLowerCase());
  const nextYear = start.getFullYear() + (monthIndex < start.getMonth() ? 1 : 0);
  return toComponents(endOfMonth(new Date(year ? Number(year) : nextYear, monthIndex)));
}

const DEADLINE_PARSERS: Parser[] = [
  {
    // Without components it means the reference day, or merges with the date before it.
    pattern: () => END_OF_DAY_PHRASE,
    extract: () => ({}),
  },
  {
    pattern: () => /\b(?:eow|end of (?:the |this )?week|this week)\b/i,
    extract: ({ refDate }) => findNextDay(refDate, isFriday),
  },
  {
    pattern: () => END_OF_MONTH_PHRASE,
    extract: ({ refDate }, [, monthName = "", year]) => findMonthEnd(refDate, monthName, year),
  },
  {
    pattern: () => /\b(?:eoy|end of (?:the )?year)\b/i,
    extract: ({ refDate }) => findMonthEnd(refDate, "December", undefined),
  },
  {
    pattern: () => DAY_OF_MONTH_PHRASE,
    extract: ({ refDate }, [, day, nextMonth]) => {
      const start = nextMonth ? addDays(endOfMonth(refDate), 1) : refDate;
      return findNextDay(start, (date) => date.getDate() === Number(day));
    },
  },
];

const parser = casual.clone();
parser.parsers.unshift(...DEADLINE_PARSERS);

/** Every replacement keeps the length, so that a result's index is valid in the original text. */
function normalizeText(text: string, isDayFirst: boolean): string {
  const normalized = NON_DATE_PATTERNS.reduce(
    (masked, pattern) => masked.replace(pattern, (match) => "x".repeat(match.length)),
    text,
  )
    .replace(BY_BEFORE_TIME, "at")
    .replace(AT_SIGN_BEFORE_TIME, " ")
    .replace(NEXT_WEEK_WEEKDAY, "$2 $1");
  // chrono's day-first parser is not used, because it reads "Jan 21" as January 2021.
  return isDayFirst ? normalized.replace(DAY_FIRST_DATE, "$3$2$1") : normalized;
}

export interface DateContext {
  /** The reference instant for relative dates. */
  writtenAt: Date;
  /** Whether 3/4 is the 3rd of April. */
  isDayFirst: boolean;
}

/** Every phrase that could be a date, in the device's zone and possibly in the past. */
export function parseDates(text: string, { writtenAt, isDayFirst }: DateContext): ParsedResult[] {
  return parser.parse(normalizeText(text, isDayFirst), writtenAt);
}
