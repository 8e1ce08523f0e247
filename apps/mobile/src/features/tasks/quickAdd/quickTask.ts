import type { DateContext } from "../../../lib/dateParsing/dateParser";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import { NO_DUE_DATE, type DueFields } from "../dueDate";
import { removeRange } from "../parsing/titleText";

/** Replaces the parsed due date while the date phrase in the text equals `phrase`. */
export interface DueOverride {
  phrase: string;
  due: DueFields;
}

/** The user's corrections to what was parsed. */
export interface DueCorrections {
  override?: DueOverride;
  /** Date phrases that stay in the title. */
  ignoredPhrases: readonly string[];
}

export interface QuickTask {
  title: string;
  due: DueFields;
  /** The substring of the typed text that was parsed as a date and left out of `title`, or "". */
  phrase: string;
  phraseIndex: number;
}

/** Splits typed text into a title and a due date. */
export function parseQuickTask(
  text: string,
  { override, ignoredPhrases }: DueCorrections,
  context: DateContext,
): QuickTask {
  const match = findDueDate(text, context, ignoredPhrases);
  const { startIndex = 0, endIndex = 0 } = match ?? {};
  const phrase = text.slice(startIndex, endIndex);
  const parsedDue = match ? { dueAt: match.dueAt, dueAllDay: match.dueAllDay } : NO_DUE_DATE;
  const due = override?.phrase === phrase ? override.due : parsedDue;
  const title = match ? removeRange(text, startIndex, endIndex) : text;
  return { title: title.replace(/\s+/g, " ").trim(), due, phrase, phraseIndex: startIndex };
}
