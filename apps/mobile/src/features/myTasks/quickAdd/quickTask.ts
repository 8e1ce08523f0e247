import type { DateContext } from "../../../lib/dateParsing/dateParser";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import type { DueFields } from "../../tasks/dueDate";
import { removeRange } from "../parsing/titleText";

export const NO_DUE_DATE: DueFields = { dueAt: null, dueAllDay: false };

/** The user's correction of the guess. It applies until the date words change from `phrase`. */
export interface DueOverride {
  phrase: string;
  due: DueFields;
}

export interface QuickTask {
  title: string;
  due: DueFields;
  /** The words that were read as a date, or "". */
  phrase: string;
}

/** Splits typed text into a title and a due date. A removed guess leaves its words in the title. */
export function parseQuickTask(
  typedText: string,
  override: DueOverride | undefined,
  context: DateContext,
): QuickTask {
  const text = typedText.replace(/\s+/g, " ").trim();
  const match = findDueDate(text, context);
  const phrase = match ? text.slice(match.startIndex, match.endIndex) : "";
  const guess = match ? { dueAt: match.dueAt, dueAllDay: match.dueAllDay } : NO_DUE_DATE;
  const due = override?.phrase === phrase ? override.due : guess;
  const title = match && due.dueAt ? removeRange(text, match.startIndex, match.endIndex) : text;
  return { title, due, phrase };
}
