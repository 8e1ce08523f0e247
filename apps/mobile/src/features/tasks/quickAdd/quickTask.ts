/** Reads the tasks that the text of quick add describes. */
import { startOfDay } from "date-fns/startOfDay";

import { LIMITS } from "../../../api/generated/limits";
import type { QueuedTask } from "../../../client/taskQueue";
import { parseApiDate } from "../../../lib/calendarDate";
import type { DateContext } from "../../../lib/dateParsing/dateParser";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import { parseRepeatPhrase } from "../../../lib/recurrence/parseRepeatPhrase";
import { createRecurrence } from "../../../lib/recurrence/recurrence";
import { getLengthError } from "../../../lib/text";
import { parseLines } from "../../checklists/parseLines";
import { applyDueChoice } from "../dueDateSheet/dueChoice";
import { findAssignee, type AssigneeMatch, type PeopleContext } from "../parsing/findAssignee";
import { removeRange } from "../parsing/titleText";

/** A longer line is over the title's limit whatever it states, so it is not searched. */
const MAX_PARSED_LENGTH = LIMITS.taskTitle * 4;
const TIME_ONLY = /^(?:(?:at|by) |@ ?)?(?:\d{1,2}(?:[:.]\d\d)? ?(?:[ap]\.?m\.?)?|noon)$/i;
const ENDS_WITH_PREPOSITION = /\b(?:to|for|with|from) $/i;
/** `parseLines` keeps the bullet of a line that has no list around it. */
const LONE_BULLET = /^[-*•] +(?=\p{L})/u;

export type TaskProperties = Omit<QueuedTask, "id" | "title" | "description">;

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Typed words that set a property and are left out of the title. */
export interface Phrase extends TextRange {
  kind: "assignee" | "due";
  properties: Partial<TaskProperties>;
}

export interface ParsingContext extends DateContext, PeopleContext {
  /** Phrases that the user keeps in the title. */
  ignoredPhrases: readonly string[];
  /** The day of a time that is typed without one. Null means the next time that it occurs. */
  defaultDay: Date | null;
}

export interface QuickTask {
  title: string;
  description: string;
  /** Only those that the text states. */
  properties: Partial<TaskProperties>;
  /** In text order. Their indexes, like those of `ambiguousMention`, refer to the whole text. */
  phrases: Phrase[];
  ambiguousMention?: AssigneeMatch;
}

type LinePhrases = Pick<QuickTask, "phrases" | "ambiguousMention">;

const phraseCaches = new WeakMap<ParsingContext, Map<string, LinePhrases>>();

/** Keeps every index. Semicolons are no part of a date, and they end the phrase before them. */
function maskRange(text: string, range: TextRange | undefined): string {
  if (!range) return text;
  const { startIndex, endIndex } = range;
  return text.slice(0, startIndex) + ";".repeat(endIndex - startIndex) + text.slice(endIndex);
}

function toPhrase(
  kind: Phrase["kind"],
  range: TextRange,
  properties: Phrase["properties"],
): Phrase {
  return { kind, startIndex: range.startIndex, endIndex: range.endIndex, properties };
}

/** A date, a repeat, or both: "by Friday, weekly" repeats from that Friday. */
function findDuePhrases(line: string, context: ParsingContext): Phrase[] {
  const { ignoredPhrases } = context;
  const repeat = parseRepeatPhrase(line, context, ignoredPhrases);
  const date = findDueDate(maskRange(line, repeat), context, ignoredPhrases);
  if (!repeat) {
    if (!date) return [];
    const due = { dueAt: date.dueAt, dueAllDay: date.dueAllDay };
    const isTimeOnly = !due.dueAllDay && TIME_ONLY.test(line.slice(date.startIndex, date.endIndex));
    const day = isTimeOnly ? context.defaultDay : null;
    return [toPhrase("due", date, day ? applyDueChoice(due, { day }) : due)];
  }

  const writtenAt = date ? startOfDay(parseApiDate(date.dueAt, date.dueAllDay)) : context.writtenAt;
  const { rule, dueAt, dueAllDay } =
    parseRepeatPhrase(line, { ...context, writtenAt }, ignoredPhrases) ?? repeat;
  const due =
    date && dueAllDay
      ? applyDueChoice(date, { day: parseApiDate(dueAt, true) })
      : { dueAt, dueAllDay };
  const repeatPhrase = toPhrase("due", repeat, { ...due, recurrence: createRecurrence(rule) });
  return date ? [repeatPhrase, toPhrase("due", date, {})] : [repeatPhrase];
}

function findPhrases(line: string, context: ParsingContext): LinePhrases {
  const phrases: Phrase[] = [];
  if (line.length > MAX_PARSED_LENGTH) return { phrases };

  const mention = findAssignee(line, context, context.ignoredPhrases);
  const assignee = mention?.candidates.length === 1 ? mention.candidates[0] : undefined;
  if (mention && assignee) phrases.push(toPhrase("assignee", mention, { assigneeId: assignee.id }));
  phrases.push(...findDuePhrases(maskRange(line, mention), context));
  phrases.sort((a, b) => a.startIndex - b.startIndex);
  return { phrases, ambiguousMention: assignee ? undefined : mention };
}

/** Removes `phrase` and the spaces after it from the typed text. */
export function removePhrase(text: string, { startIndex, endIndex }: TextRange): string {
  return text.slice(0, startIndex) + text.slice(endIndex).replace(/^ +/, "");
}

/** `phrases` must be in text order: a removal keeps the indexes of the ranges before it. */
function getTitle(line: string, phrases: readonly Phrase[]): string {
  const title = phrases.reduceRight((remainder, { kind, startIndex, endIndex }) => {
    // "Send it to @Ben" needs the name, so only its "@" is removed.
    const prefix = remainder.slice(0, startIndex);
    const isObject = kind === "assignee" && ENDS_WITH_PREPOSITION.test(prefix);
    return isObject
      ? prefix + remainder.slice(startIndex + 1)
      : removeRange(remainder, startIndex, endIndex);
  }, line);
  return title.replace(/\s+/g, " ").trim();
}

/** A keystroke changes one line of a paste, so the others are searched once for each `context`. */
function findCachedPhrases(line: string, context: ParsingContext): LinePhrases {
  const cache = phraseCaches.get(context) ?? new Map<string, LinePhrases>();
  const linePhrases = cache.get(line) ?? findPhrases(line, context);
  phraseCaches.set(context, cache.set(line, linePhrases));
  return linePhrases;
}

function parseLine(line: string, lineIndex: number, context: ParsingContext): QuickTask {
  const { phrases, ambiguousMention } = findCachedPhrases(line, context);
  const shiftRange = <Range extends TextRange>(range: Range): Range => ({
    ...range,
    startIndex: lineIndex + range.startIndex,
    endIndex: lineIndex + range.endIndex,
  });
  return {
    title: getTitle(line, phrases),
    description: "",
    properties: phrases.reduce((merged, { properties }) => ({ ...merged, ...properties }), {}),
    phrases: phrases.map(shiftRange),
    ambiguousMention: ambiguousMention && shiftRange(ambiguousMention),
  };
}

/** The lines of `text` that are not blank, without their list markers. */
export function listLines(text: string) {
  return parseLines(text)
    .filter((line) => line.text !== "")
    .map((line) => ({ ...line, text: line.text.replace(LONE_BULLET, "") }));
}

/** One task for each line. A ticked checkbox gives a completed task. */
export function parseQuickTasks(text: string, context: ParsingContext): QuickTask[] {
  let searchIndex = 0;
  return listLines(text).map((line) => {
    const lineIndex = text.indexOf(line.text, searchIndex);
    searchIndex = lineIndex + line.text.length;
    const task = parseLine(line.text, lineIndex, context);
    return line.done ? { ...task, properties: { ...task.properties, status: "completed" } } : task;
  });
}

/** One task, whose description is the text after the first line. */
export function parseAsOneTask(text: string, context: ParsingContext): QuickTask[] {
  const [firstLine] = listLines(text);
  if (!firstLine) return [];
  const lineIndex = text.indexOf(firstLine.text);
  const description = text.slice(lineIndex + firstLine.text.length).trim();
  return [
    {
      ...parseLine(firstLine.text, lineIndex, context),
      description: description.replace(/\r\n?/g, "\n"),
    },
  ];
}

/** `ignoredPhrases`, and every further phrase that would set `kind` in the first line of `text`. */
export function ignoreAllPhrases(
  text: string,
  kind: Phrase["kind"],
  context: ParsingContext,
): readonly string[] {
  const newPhrases = parseAsOneTask(text, context)
    .flatMap(({ phrases }) => phrases.filter((phrase) => phrase.kind === kind))
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))
    .filter((phrase) => !context.ignoredPhrases.includes(phrase));
  if (newPhrases.length === 0) return context.ignoredPhrases;
  const ignoredPhrases = [...context.ignoredPhrases, ...newPhrases];
  return ignoreAllPhrases(text, kind, { ...context, ignoredPhrases });
}

/** Why `tasks`, parsed from `text`, cannot be created, as text for the user. */
export function getTasksError(tasks: QuickTask[], text: string): string | undefined {
  for (const [index, { title, description, phrases }] of tasks.entries()) {
    const isUntitled = title === "" && tasks.length > 1;
    const error = isUntitled
      ? `Add a title to “${text.slice(phrases[0]?.startIndex, phrases.at(-1)?.endIndex)}”.`
      : (getLengthError(title, LIMITS.taskTitle) ??
        getLengthError(description, LIMITS.taskDescription));
    if (error) return tasks.length > 1 ? `Task ${index + 1}: ${error}` : error;
  }
  return undefined;
}
