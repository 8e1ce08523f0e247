/** Reads the ranges that a calendar has loaded. The key of each such query ends with its range. */
import type { QueryClient } from "@tanstack/react-query";

import type { CalendarReference, Occurrence } from "../../client/occurrences";
import { getOverviewKey, getSessionKey } from "../../client/queries";
import { isRangeCovered, type CalendarRange } from "./periods";

/** Bounds the share of storage that one calendar takes. */
const MAX_CACHED_RANGE_COUNT = 24;

export const MY_CALENDAR_KEY = getOverviewKey("myCalendar");

export function getSessionCalendarKey(sessionId: string): unknown[] {
  return getSessionKey(sessionId, "calendar");
}

export interface CachedRange<Data> extends CalendarRange {
  data: Data;
}

function listLoadedQueries(queryClient: QueryClient, keyPrefix: unknown[]) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyPrefix, predicate: ({ state }) => state.data !== undefined })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Most recently loaded first. */
export function listCachedRanges<Data>(
  queryClient: QueryClient,
  keyPrefix: unknown[],
): CachedRange<Data>[] {
  return listLoadedQueries(queryClient, keyPrefix).map(({ queryKey, state }) => ({
    ...(queryKey.at(-1) as CalendarRange),
    data: state.data as Data,
  }));
}

export function removeOldestRanges(queryClient: QueryClient, keyPrefix: unknown[]): void {
  for (const query of listLoadedQueries(queryClient, keyPrefix).slice(MAX_CACHED_RANGE_COUNT)) {
    if (!query.isActive()) queryClient.getQueryCache().remove(query);
  }
}

/** The first of `cachedRanges` that overlap `range`, up to the one that completes it. */
export function selectCoveringRanges<Range extends CalendarRange>(
  cachedRanges: readonly Range[],
  range: CalendarRange,
): Range[] {
  const selectedRanges: Range[] = [];
  for (const cached of cachedRanges) {
    if (isRangeCovered(range, selectedRanges)) break;
    if (cached.from < range.to && cached.to > range.from) selectedRanges.push(cached);
  }
  return selectedRanges;
}

function overlapsRange({ startAt, endAt }: Occurrence, { from, to }: CalendarRange): boolean {
  return Date.parse(startAt) < Date.parse(to) && Date.parse(endAt) > Date.parse(from);
}

/**
 * One reference to each item of `ranges`, which are newest first. Where two overlap, the occurrences
 * of the newer one apply, so that an occurrence that moved between the requests appears once.
 */
export function mergeReferences(
  ranges: readonly CachedRange<CalendarReference[]>[],
): CalendarReference[] {
  const referencesById = new Map<string, CalendarReference>();
  for (const [index, { data }] of ranges.entries()) {
    const newerRanges = ranges.slice(0, index);
    for (const reference of data) {
      const newerOccurrences = referencesById.get(reference.id)?.occurrences ?? [];
      const newerDates = new Set(newerOccurrences.map(({ occurrenceDate }) => occurrenceDate));
      const otherOccurrences = (reference.occurrences ?? []).filter(
        (occurrence) =>
          !newerDates.has(occurrence.occurrenceDate) &&
          !newerRanges.some((range) => overlapsRange(occurrence, range)),
      );
      const occurrences = [...newerOccurrences, ...otherOccurrences];
      referencesById.set(reference.id, { ...reference, occurrences });
    }
  }
  return [...referencesById.values()];
}
