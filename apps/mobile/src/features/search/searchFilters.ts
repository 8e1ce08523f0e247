import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import type { operations } from "../../api/generated/schema";
import type { Schemas, Task } from "../../api/types";

export type SearchResults = Schemas["SearchResults"];
export type SearchKind = keyof SearchResults;
export type SearchParameters = operations["search"]["parameters"]["query"] & { q: string };

export const KIND_OPTIONS: readonly { value: SearchKind; label: string }[] = [
  { value: "sessions", label: "Sessions" },
  { value: "messages", label: "Messages" },
  { value: "tasks", label: "Tasks" },
  { value: "events", label: "Events" },
  { value: "checklists", label: "Checklists" },
  { value: "files", label: "Files" },
];

/** Whole days in the phone's time zone, both included. A null end is open. */
export interface DateRange {
  label: string;
  firstDay: Date | null;
  lastDay: Date | null;
}

export interface SearchFilters {
  kind?: SearchKind;
  sessionId?: string;
  personId?: string;
  dateRange?: DateRange;
  status?: Task["status"];
  priority?: Task["priority"];
}

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** Only tasks have a status and a priority, so choosing another kind clears both. */
export function applyFilterChanges(filters: SearchFilters, changes: SearchFilters): SearchFilters {
  const excludesTasks = changes.kind !== undefined && changes.kind !== "tasks";
  return {
    ...filters,
    ...changes,
    ...(excludesTasks && { status: undefined, priority: undefined }),
  };
}

export function toSearchParameters(text: string, filters: SearchFilters): SearchParameters {
  const { kind, sessionId, personId, dateRange, status, priority } = filters;
  const { firstDay, lastDay } = dateRange ?? {};
  return {
    q: text,
    kind,
    sessionId,
    personId,
    createdFrom: firstDay ? startOfDay(firstDay).toISOString() : undefined,
    createdTo: lastDay ? startOfDay(addDays(lastDay, 1)).toISOString() : undefined,
    status: status && [status],
    priority: priority && [priority],
  };
}
