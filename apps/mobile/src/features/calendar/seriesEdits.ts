/** How an edit of the schedule affects a repeating event. */
import { isSameDay } from "date-fns/isSameDay";

import type { CalendarEvent } from "../../api/types";
import type { EventChanges } from "../../client/mutations/events";
import { parseApiDate } from "../../lib/calendarDate";
import { moveRecurrence } from "../../lib/recurrence/recurrence";
import type { EventValues, Schedule } from "./eventValues";

/** Sets `schedule`, and moves the rule along: "every Monday" becomes "every Tuesday". */
export function moveSchedule(values: EventValues, schedule: Schedule): Partial<EventValues> {
  const {
    recurrence,
    schedule: { startAt },
  } = values;
  return {
    schedule,
    recurrence: recurrence && moveRecurrence(recurrence, startAt, schedule.startAt),
  };
}

/** `changes` for more than one occurrence: if they move `event` to another day, its rule follows. */
export function getSeriesChanges(event: CalendarEvent, changes: EventChanges): EventChanges {
  const { startAt, allDay = event.allDay } = changes;
  if (!event.recurrence || startAt === undefined || "recurrence" in changes) return changes;
  const oldStart = parseApiDate(event.startAt, event.allDay);
  const recurrence = moveRecurrence(event.recurrence, oldStart, parseApiDate(startAt, allDay));
  return recurrence.rule === event.recurrence.rule ? changes : { ...changes, recurrence };
}

/** Undefined, which stands for the next occurrence, if `changes` can have removed that date. */
export function getKeptOccurrenceDate(
  event: CalendarEvent,
  changes: EventChanges,
): string | undefined {
  const { startAt = event.startAt, allDay = event.allDay } = changes;
  const isDayKept = isSameDay(
    parseApiDate(startAt, allDay),
    parseApiDate(event.startAt, event.allDay),
  );
  return isDayKept && !("recurrence" in changes) ? (event.occurrenceDate ?? undefined) : undefined;
}
