import type { DateContext } from "../../../lib/dateParsing/dateParser";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import type { DueFields } from "../../tasks/dueDate";
import { removeRange } from "../parsing/titleText";

export const NO_DUE_DATE: DueFields = { dueAt: null, dueAllDay: false };

/** Replaces the parsed due date while the date phrase in the text equals `phrase`. */
export interface DueOverride {
  phrase: string;
  due: DueFields;
}

export interface QuickTask {
  title: string;
  due: DueFields;
  /** The substring that was parsed as a date, or "". */
  phrase: string;
}

/** Splits typed text into a title and a due date. Without a due date, `title` keeps `phrase`. */
export function parseQuickTask(
  typedText: string,
  override: DueOverride | undefined,
  context: DateContext,
): QuickTask {
  const text = typedText.replace(/\s+/g, " ").trim();
  const match = findDueDate(text, context);
  const phrase = match ? text.slice(match.startIndex, match.endIndex) : "";
  const parsedDue = match ? { dueAt: match.dueAt, dueAllDay: match.dueAllDay } : NO_DUE_DATE;
  const due = override?.phrase === phrase ? override.due : parsedDue;
  const title = match && due.dueAt ? removeRange(text, match.startIndex, match.endIndex) : text;
  return { title, due, phrase };
}
