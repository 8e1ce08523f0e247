/** Turns an activity entry into the words that follow its actor's name. */
import { subDays } from "date-fns/subDays";
import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import Trash from "lucide-react-native/icons/trash";

import type { Schemas } from "../../../api/types";
import { parseApiDate } from "../../../lib/calendarDate";
import { formatShortDate, formatTime } from "../../../lib/dateFormat";
import { describeRecurrenceChange } from "../../../lib/recurrence/describeRecurrence";
import { quoteTitle } from "../showUndoToast";

export type ActivityEntry = Schemas["ActivityEntry"];
type ActivityValues = Schemas["ActivityValues"];

export interface ActivityPhrase {
  icon: LucideIcon;
  /** Completes "Ben …". */
  text: string;
  /** The text before and after the change, which the line shows when pressed. */
  versions?: { before: string; after: string };
}

/** Returns "someone" for a user who is unknown or has not loaded. */
export type GetUserName = (userId: string | null | undefined) => string;

/** Describes the entries of one kind of item. Undefined falls back to `describeActivity`. */
export type DescribeEntry = (
  entry: ActivityEntry,
  getName: GetUserName,
) => ActivityPhrase | undefined;

/** Never "Today", which would be read as the day of the change. */
function formatMoment(value: string, isAllDay = false): string {
  const date = parseApiDate(value, isAllDay);
  return isAllDay ? formatShortDate(date) : `${formatShortDate(date)}, ${formatTime(date)}`;
}

function describeDueChange(before: ActivityValues, after: ActivityValues): string {
  if (!after.dueAt) return "removed the due date";
  const newDate = formatMoment(after.dueAt, after.dueAllDay);
  if (!before.dueAt) return `set the due date to ${newDate}`;
  return `moved the due date from ${formatMoment(before.dueAt, before.dueAllDay)} to ${newDate}`;
}

function describeScheduleChange(before: ActivityValues, after: ActivityValues): string {
  if (!before.startAt || !after.startAt || !after.endAt) return describeDueChange(before, after);
  const oldStart = formatMoment(before.startAt, before.allDay);
  const newStart = formatMoment(after.startAt, after.allDay);
  if (oldStart !== newStart) return `moved it from ${oldStart} to ${newStart}`;
  // `endAt` is exclusive, so an all-day event's last day is the one before it.
  const newEnd = after.allDay
    ? formatShortDate(subDays(parseApiDate(after.endAt, true), 1))
    : formatMoment(after.endAt);
  return `changed the end to ${newEnd}`;
}

function describeChange(entry: ActivityEntry, noun: string): ActivityPhrase {
  const before = entry.before ?? {};
  const after = entry.after ?? {};
  switch (entry.field) {
    case "title":
      return {
        icon: Pencil,
        text: `renamed it to ${quoteTitle(after.title ?? "")}`,
        versions: { before: before.title ?? "", after: after.title ?? "" },
      };
    case "description":
    case "notes": {
      const versions = { before: before[entry.field] ?? "", after: after[entry.field] ?? "" };
      const verb = versions.after === "" ? "removed" : versions.before === "" ? "added" : "edited";
      return { icon: TextAlignStart, text: `${verb} the ${entry.field}`, versions };
    }
    case "schedule":
      return { icon: Calendar, text: describeScheduleChange(before, after) };
    case "recurrence":
      return { icon: Repeat, text: describeRecurrenceChange(after.recurrence ?? null) };
    default:
      return { icon: Pencil, text: `changed this ${noun}` };
  }
}

/** Describes what tasks and events share. An entry from a newer server gets a neutral phrase. */
export function describeActivity(entry: ActivityEntry, noun: string): ActivityPhrase {
  switch (entry.action) {
    case "created":
      return { icon: Plus, text: `created this ${noun}` };
    case "deleted":
      return { icon: Trash, text: "deleted it" };
    case "restored":
      return { icon: RotateCcw, text: "restored it" };
    default:
      return describeChange(entry, noun);
  }
}
