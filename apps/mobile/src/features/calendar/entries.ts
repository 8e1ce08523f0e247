import type { CalendarEvent, Task } from "../../api/types";
import { parseApiDate } from "../../lib/calendarDate";
import { shiftDay } from "./periods";

/** An event or a due task in local time. `end` is exclusive. */
export type CalendarEntry = {
  id: string;
  sessionId: string;
  title: string;
  start: Date;
  end: Date;
  isAllDay: boolean;
} & ({ kind: "event"; event: CalendarEvent } | { kind: "task"; task: Task });

export function createEventEntry(event: CalendarEvent): CalendarEntry {
  const { sessionId, title, allDay: isAllDay, occurrenceDate } = event;
  // The occurrences of a series share its id.
  const id = occurrenceDate ? `${event.id}:${occurrenceDate}` : event.id;
  const start = parseApiDate(event.startAt, isAllDay);
  const end = parseApiDate(event.endAt, isAllDay);
  return { kind: "event", event, id, sessionId, title, start, end, isAllDay };
}

function createTaskEntry(task: Task, dueAt: string): CalendarEntry {
  const { id, sessionId, title, dueAllDay: isAllDay } = task;
  const start = parseApiDate(dueAt, isAllDay);
  // A timed task has a duration of 1 ms, so that it overlaps exactly one day.
  const end = isAllDay ? shiftDay(start, 1) : new Date(start.getTime() + 1);
  return { kind: "task", task, id, sessionId, title, start, end, isAllDay };
}

const entriesByItem = new WeakMap<CalendarEvent | Task, CalendarEntry>();

/** An unchanged `item` keeps its entry, so its dates are parsed once and its row stays memoized. */
function getEntry(item: CalendarEvent | Task, createEntry: () => CalendarEntry): CalendarEntry {
  const entry = entriesByItem.get(item) ?? createEntry();
  entriesByItem.set(item, entry);
  return entry;
}

function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  return (
    Number(second.isAllDay) - Number(first.isAllDay) ||
    first.start.getTime() - second.start.getTime() ||
    second.end.getTime() - first.end.getTime() ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns all-day entries first, then the rest by start. Tasks with no due date are omitted. */
export function listEntries(
  events: readonly CalendarEvent[],
  tasks: readonly Task[],
): CalendarEntry[] {
  const eventEntries = events.map((event) => getEntry(event, () => createEventEntry(event)));
  const taskEntries = tasks.flatMap((task) => {
    const { dueAt } = task;
    return dueAt ? getEntry(task, () => createTaskEntry(task, dueAt)) : [];
  });
  return [...eventEntries, ...taskEntries].sort(compareEntries);
}

/** Returns the entries that overlap `day`, which is the start of a local day. */
export function filterByDay(entries: readonly CalendarEntry[], day: Date): CalendarEntry[] {
  const dayStart = day.getTime();
  const dayEnd = shiftDay(day, 1).getTime();
  return entries.filter(({ start, end }) => start.getTime() < dayEnd && end.getTime() > dayStart);
}

/** Returns the last instant of the entry: an entry that ends at midnight ends on the day before. */
export function getInclusiveEnd({ end }: CalendarEntry): Date {
  return new Date(end.getTime() - 1);
}
