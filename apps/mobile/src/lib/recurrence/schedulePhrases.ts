/** The English phrases that state how often something repeats, without a time or an end. */
import { LAST_MONTH_DAY, LAST_ORDINAL, WORKDAYS, type RepeatPattern } from "./repeatPattern";

type Fields = Partial<RepeatPattern>;
type Groups = Record<string, string | undefined>;

const WEEKDAY_PREFIXES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const ORDINAL_WORDS = ["first", "second", "third", "fourth"];

/** By the first letters of a unit or its adverb. */
const UNITS: [RegExp, Fields][] = [
  [/^(?:week ?days?|work(?:ing)? ?days?|business days?)/, { weekdays: WORKDAYS }],
  [/^weekend/, { weekdays: [6] }],
  [/^(?:da|everyday|morning|evening|night)/, { frequency: "daily" }],
  [/^(?:fortnight|bi-?week)/, { interval: 2 }],
  [/^month/, { frequency: "monthly" }],
  [/^quarter/, { frequency: "monthly", interval: 3 }],
  [/^(?:year|annual)/, { frequency: "yearly" }],
];

export const NUMBER = String.raw`(?:[1-9]\d{0,2}|${NUMBER_WORDS.join("|")})`;
const EVERY = "(?:every|each)";
const INTERVAL = `(?:(?<interval>other|second|2nd|${NUMBER}) )?`;
const WEEKDAY = String.raw`(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?s?\b`;
const SEPARATOR = "(?:,? (?:and|&) |, ?| ?/ ?| ?[-–] ?| to | through | )";
const WEEKDAYS = `(?<weekdays>${WEEKDAY}(?:${SEPARATOR}${WEEKDAY})*)`;
const MONTH = String.raw`(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b`;
const DAY_NUMBER = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const DAY = String.raw`(?<day>${DAY_NUMBER})(?:st|nd|rd|th)?\b(?!:| ?[ap]m\b)`;
const MONTH_DAY = String.raw`(?<day>${DAY_NUMBER}(?:st|nd|rd|th)|first|last)(?: day)?\b`;
const NTH_WEEKDAY = `(?<ordinal>${ORDINAL_WORDS.join("|")}|1st|2nd|3rd|4th|last) (?<ordinalWeekday>${WEEKDAY})`;
const WEEKS = `(?:${EVERY} ${INTERVAL}(?<unit>week|fortnight)s?|(?<adverb>(?:bi-?)?weekly|fortnightly))`;
const MONTHS = `(?:${EVERY} ${INTERVAL}(?<unit>month|quarter)s?|(?<adverb>monthly|quarterly))`;
const YEARS = `(?:${EVERY} ${INTERVAL}(?<unit>year)s?|(?<adverb>yearly|annually))`;
const OF_THE_MONTH = "of (?:the|each|every) (?<unit>month)";

/** These state a repeat wherever they stand. */
const EXPLICIT_SOURCES = [
  `${EVERY} ${INTERVAL}(?<unit>day|week ?day|work(?:ing)? ?day|business day|weekend|week|fortnight|month|quarter|year|morning|evening|night)s?`,
  `${EVERY} (?:(?<interval>other) )?${WEEKDAYS}`,
  `${WEEKS},? on ${WEEKDAYS}`,
  `(?:on )?${WEEKDAYS},? ${WEEKS}`,
  `${MONTHS},? (?:on|by) (?:the )?(?:${NTH_WEEKDAY}|${MONTH_DAY})`,
  `${MONTHS},? (?:on|by) (?:the |day )?${DAY}`,
  `(?:(?:on|by) )?(?:the )?(?:${NTH_WEEKDAY}|${MONTH_DAY}),? (?:of )?${MONTHS}`,
  `(?:(?:at|by) )?(?:the )?(?<day>end|start|beginning) of ${MONTHS}`,
  `${EVERY} ${NTH_WEEKDAY}(?: ${OF_THE_MONTH})?`,
  `${EVERY} ${MONTH_DAY} ${OF_THE_MONTH}`,
  `(?:${YEARS},? on|${EVERY}) (?:the )?${DAY} (?:of )?${MONTH}`,
  `(?:${YEARS},? on|${EVERY}) ${MONTH} (?:the )?${DAY}`,
];

/** These can also describe a noun, as in "the weekly report", so they must end a phrase. */
const AMBIGUOUS_SOURCES = [
  "(?<adverb>daily|everyday|nightly|(?:bi-?)?weekly|fortnightly|monthly|quarterly|yearly|annually)",
  "(?:on )?(?<unit>weekdays|workdays|weekends)",
  String.raw`(?:on )?(?=[a-z]+days\b)${WEEKDAYS}`,
  `${EVERY} (?<day>${DAY_NUMBER}(?:st|nd|rd|th))`,
];

const PHRASES = [...EXPLICIT_SOURCES, ...AMBIGUOUS_SOURCES].map((source) => ({
  pattern: new RegExp(
    String.raw`(?<![\w#@/.-])(?:repeats? |repeating |due )?${source}(?![\w'’-])`,
    "gi",
  ),
  isAmbiguous: AMBIGUOUS_SOURCES.includes(source),
}));

export function parseNumber(text: string): number {
  return NUMBER_WORDS.indexOf(text.toLowerCase()) + 1 || parseInt(text, 10);
}

function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}

/** "mon, wed and fri", or a range such as "mon-thu". */
function parseWeekdays(text: string): number[] {
  const weekdays = (text.match(/[a-z]{3,}/g) ?? []).map(parseWeekday).filter((day) => day >= 0);
  const [first = 0, last = 0] = weekdays;
  const isRange = weekdays.length === 2 && /[-–]| to | through /.test(text);
  const rangeLength = ((last - first + 7) % 7) + 1;
  const range = Array.from({ length: rangeLength }, (_, offset) => (first + offset) % 7);
  return [...new Set(isRange ? range : weekdays)].sort();
}

function parseOrdinal(text: string): number {
  return text === "last" ? LAST_ORDINAL : ORDINAL_WORDS.indexOf(text) + 1 || parseInt(text, 10);
}

function parseMonthDay(text: string): number {
  if (text === "last" || text === "end") return LAST_MONTH_DAY;
  return parseInt(text, 10) || 1;
}

function parseFields(groups: Groups): Fields {
  const { unit, adverb, interval, weekdays, ordinal, ordinalWeekday, day, month } = groups;
  const unitName = unit ?? adverb ?? "";
  const fields: Fields = { ...UNITS.find(([pattern]) => pattern.test(unitName))?.[1] };
  if (interval) {
    const factor = /^(?:other|second)$/.test(interval) ? 2 : parseNumber(interval);
    fields.interval = (fields.interval ?? 1) * factor;
  }
  if (weekdays) fields.weekdays = parseWeekdays(weekdays);
  if (day) Object.assign(fields, { frequency: "monthly", monthDay: parseMonthDay(day) });
  if (month) {
    fields.frequency = "yearly";
    fields.month = MONTH_PREFIXES.indexOf(month.slice(0, 3));
  }
  if (ordinal && ordinalWeekday) {
    fields.frequency = "monthly";
    fields.monthlyBy = "weekday";
    fields.ordinal = parseOrdinal(ordinal);
    fields.ordinalWeekday = parseWeekday(ordinalWeekday);
  }
  return fields;
}

export interface ScheduleMatch {
  /** Only what the phrase states. The frequency is weekly unless it has another. */
  fields: Fields;
  isAmbiguous: boolean;
  startIndex: number;
  endIndex: number;
}

/** The longest phrase comes first. */
export function listScheduleMatches(text: string): ScheduleMatch[] {
  const matches = PHRASES.flatMap(({ pattern, isAmbiguous }) =>
    [...text.matchAll(pattern)].map((match) => {
      const groups = Object.entries<string | undefined>(match.groups ?? {});
      const fields = parseFields(
        Object.fromEntries(groups.map(([name, value]) => [name, value?.toLowerCase()])),
      );
      const endIndex = match.index + match[0].length;
      return { fields, isAmbiguous, startIndex: match.index, endIndex };
    }),
  );
  const getLength = ({ startIndex, endIndex }: ScheduleMatch) => endIndex - startIndex;
  return matches.sort((first, second) => getLength(second) - getLength(first));
}
