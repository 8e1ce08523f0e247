import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";

import { getDayKey } from "../../../lib/calendarDate";
import { isOverdue } from "../../tasks/dueDate";
import { getInclusiveEnd, type CalendarEntry } from "../entries";
import { shiftDay } from "../periods";

/** More overdue tasks than this are collapsed, so that today stays on the first screen. */
const COLLAPSED_OVERDUE_COUNT = 4;

/** A row of the agenda list. `day` is the day under which it is listed. */
export type AgendaItem = { key: string; day: Date } & (
  | { type: "overdueHeader" | "dayHeader" | "emptyDay" | "footer" }
  | { type: "entry"; entry: CalendarEntry; isOverdue: boolean }
  | { type: "moreOverdue"; hiddenCount: number }
);

interface AgendaOptions {
  /** Sorted, as `listEntries` returns them. */
  entries: readonly CalendarEntry[];
  firstDay: Date;
  dayCount: number;
  now: Date;
  isOverdueExpanded: boolean;
}

/** The entries of each of the `dayCount` days from `firstDay`. */
function groupByDay(entries: readonly CalendarEntry[], firstDay: Date, dayCount: number) {
  const groups = Array.from({ length: dayCount }, (): CalendarEntry[] => []);
  const rangeEnd = shiftDay(firstDay, dayCount);
  for (const entry of entries.filter(({ start, end }) => start < rangeEnd && end > firstDay)) {
    const firstIndex = Math.max(0, differenceInCalendarDays(entry.start, firstDay));
    const endIndex = Math.max(0, differenceInCalendarDays(getInclusiveEnd(entry), firstDay) + 1);
    for (const group of groups.slice(firstIndex, endIndex)) group.push(entry);
  }
  return groups;
}

function listOverdueItems(entries: CalendarEntry[], day: Date, isExpanded: boolean): AgendaItem[] {
  if (entries.length === 0) return [];
  const oldestFirst = [...entries].sort((a, b) => a.start.getTime() - b.start.getTime());
  const isCollapsed = !isExpanded && entries.length > COLLAPSED_OVERDUE_COUNT;
  const shownEntries = isCollapsed
    ? oldestFirst.slice(0, COLLAPSED_OVERDUE_COUNT - 1)
    : oldestFirst;
  const hiddenCount = entries.length - shownEntries.length;
  const items: AgendaItem[] = [{ type: "overdueHeader", key: "overdue", day }];
  for (const entry of shownEntries) {
    items.push({ type: "entry", key: `overdue:${entry.id}`, day, entry, isOverdue: true });
  }
  if (isCollapsed) items.push({ type: "moreOverdue", key: "moreOverdue", day, hiddenCount });
  return items;
}

function listDayItems(entries: CalendarEntry[], day: Date): AgendaItem[] {
  const dayKey = getDayKey(day);
  const items: AgendaItem[] = [{ type: "dayHeader", key: dayKey, day }];
  for (const entry of entries) {
    items.push({ type: "entry", key: `${dayKey}:${entry.id}`, day, entry, isOverdue: false });
  }
  if (entries.length === 0) items.push({ type: "emptyDay", key: `${dayKey}:empty`, day });
  return items;
}

/**
 * The overdue tasks if `firstDay` is today, then `firstDay` and each later day that has entries,
 * then the footer.
 */
export function listAgendaItems(options: AgendaOptions): AgendaItem[] {
  const { entries, firstDay, dayCount, now, isOverdueExpanded } = options;
  const startsToday = isSameDay(firstDay, now);
  const isListedAsOverdue = (entry: CalendarEntry) =>
    startsToday && entry.kind === "task" && isOverdue(entry.task, now);
  const datedEntries = entries.filter((entry) => !isListedAsOverdue(entry));
  const items = [
    ...listOverdueItems(entries.filter(isListedAsOverdue), firstDay, isOverdueExpanded),
    ...groupByDay(datedEntries, firstDay, dayCount).flatMap((dayEntries, index) =>
      index === 0 || dayEntries.length > 0
        ? listDayItems(dayEntries, shiftDay(firstDay, index))
        : [],
    ),
  ];
  return [...items, { type: "footer", key: "footer", day: items.at(-1)?.day ?? firstDay }];
}
