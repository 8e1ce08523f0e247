/** How an edit of the schedule affects a repeating event. */
import { isSameDay } from "date-fns/isSameDay";

import type { CalendarEvent } from "../../api/types";
import type { EventChanges } from "../../client/mutations/events";
import { parseApiDate } from "../../lib/calendarDate";
import { moveRecurrence, type Recurrence } from "../../lib/recurrence/recurrence";
import type { EventValues, Schedule } from "./eventValues";
import { getZonedDay } from "./zonedDay";

type Start = Pick<Schedule, "startAt" | "allDay">;

/** A rule's days are those of `recurrence.timeZone`, which can differ from the device's. */
function getRuleDay({ startAt, allDay }: Start, recurrence: Recurrence): Date {
  return allDay ? startAt : getZonedDay(startAt, recurrence.timeZone);
}

function moveRule(recurrence: Recurrence, oldStart: Start, newStart: Start): Recurrence {
  return moveRecurrence(
    recurrence,
    getRuleDay(oldStart, recurrence),
    getRuleDay(newStart, recurrence),
  );
}

function parseStart(event: CalendarEvent, changes: EventChanges = {}): Start {
  const { startAt = event.startAt, allDay = event.allDay } = changes;
  return { startAt: parseApiDate(startAt, allDay), allDay };
}

/** Sets `schedule`, and moves the rule along: "every Monday" becomes "every Tuesday". */
export function moveSchedule(values: EventValues, schedule: Schedule): Partial<EventValues> {
  const { recurrence } = values;
  return { schedule, recurrence: recurrence && moveRule(recurrence, values.schedule, schedule) };
}

/** `changes` for more than one occurrence: if they move `event` to another day, its rule follows. */
export function getSeriesChanges(event: CalendarEvent, changes: EventChanges): EventChanges {
  if (!event.recurrence || changes.startAt === undefined || "recurrence" in changes) return changes;
  const recurrence = moveRule(event.recurrence, parseStart(event), parseStart(event, changes));
  return recurrence.rule === event.recurrence.rule ? changes : { ...changes, recurrence };
}

/** Undefined, which stands for the next occurrence, if `changes` can have removed that date. */
export function getKeptOccurrenceDate(
  event: CalendarEvent,
  changes: EventChanges,
): string | undefined {
  const { recurrence, occurrenceDate } = event;
  if (!recurrence || "recurrence" in changes) return undefined;
  const isDayKept = isSameDay(
    getRuleDay(parseStart(event), recurrence),
    getRuleDay(parseStart(event, changes), recurrence),
  );
  return isDayKept ? (occurrenceDate ?? undefined) : undefined;
}
