import { useQuery, type QueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { hasStatus } from "../../api/errors";
import type { CalendarEvent } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { useItem, useItems } from "../../client/hooks/useContent";
import {
  toOccurrence,
  toStoredEvent,
  type CalendarReference,
  type Occurrence,
} from "../../client/occurrences";
import { getSessionKey } from "../../client/queries";
import {
  getSessionCalendarKey,
  listCachedRanges,
  mergeReferences,
  MY_CALENDAR_KEY,
} from "./cachedRanges";
import type { RangeOccurrences } from "./useCalendarItems";

/** Which occurrence is the next one changes with time alone. */
const OCCURRENCE_STALE_MS = 5 * 60 * 1000;

/** `eventId` differs from the series' id after an edit of this or of the following occurrences. */
type LocatedOccurrence = Occurrence & { eventId: string };

/** Resolves to null when the series no longer has that occurrence. */
async function loadOccurrence(
  { api, content }: Client,
  { id: eventId }: CalendarEvent,
  occurrenceDate: string | undefined,
): Promise<LocatedOccurrence | null> {
  try {
    const options = { path: { eventId }, query: { occurrenceDate } };
    const row = await api.get("/events/{eventId}/occurrence", options);
    content.mergeItem("event", toStoredEvent(row));
    return { ...toOccurrence(row), eventId: row.id };
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

/** Searches the ranges that either calendar has loaded. Without a date, for the next occurrence. */
function findCachedOccurrence(
  queryClient: QueryClient,
  { id, sessionId }: CalendarEvent,
  date: string | undefined,
): LocatedOccurrence | undefined {
  const references = mergeReferences([
    ...listCachedRanges<RangeOccurrences>(queryClient, getSessionCalendarKey(sessionId)).map(
      (range) => ({ ...range, data: range.data.references }),
    ),
    ...listCachedRanges<CalendarReference[]>(queryClient, MY_CALENDAR_KEY),
  ]);
  const occurrence = (references.find((reference) => reference.id === id)?.occurrences ?? [])
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .find(({ occurrenceDate, endAt }) =>
      date ? occurrenceDate === date : Date.parse(endAt) > Date.now(),
    );
  return occurrence && { ...occurrence, eventId: id };
}

/** Locates an occurrence of `series`, again whenever the series changes. */
function useOccurrenceQuery(series: CalendarEvent | undefined, occurrenceDate: string | undefined) {
  const client = useClient();
  const key = getSessionKey(series?.sessionId ?? "", "occurrence", series?.id, occurrenceDate);
  const query = useQuery({
    queryKey: [...key, series?.revision],
    queryFn: () => (series ? loadOccurrence(client, series, occurrenceDate) : null),
    enabled: series !== undefined,
    staleTime: OCCURRENCE_STALE_MS,
    gcTime: OCCURRENCE_STALE_MS,
    placeholderData: (previous, previousQuery) =>
      key.every((part, index) => part === previousQuery?.queryKey[index]) ? previous : undefined,
  });
  const needsFallback = query.data === undefined && (occurrenceDate !== undefined || query.isError);
  const cachedOccurrence = useMemo(
    () =>
      series && needsFallback
        ? findCachedOccurrence(client.queryClient, series, occurrenceDate)
        : undefined,
    [client, series, needsFallback, occurrenceDate],
  );
  return { query, occurrence: needsFallback ? cachedOccurrence : query.data };
}

/**
 * An event as its screens show it. A series has the times of the occurrence on `occurrenceDate`, or
 * of the next one. An edited occurrence has the `recurrence` of its series.
 */
export function useEventOccurrence(
  sessionId: string,
  eventId: string | null,
  occurrenceDate?: string,
) {
  const eventsById = useItems(sessionId, "event");
  // Removing the repeat of an edited occurrence deletes its id, and its series takes its values.
  const mergedEvent = useMemo(
    () => Object.values(eventsById).find(({ mergedOverrideId }) => mergedOverrideId === eventId),
    [eventsById, eventId],
  );
  const state = useItem(sessionId, "event", eventId && (mergedEvent?.id ?? eventId));
  const series = state.item?.recurrence ? state.item : undefined;
  const { query, occurrence } = useOccurrenceQuery(series, occurrenceDate);
  const storedEvent = series ? occurrence && eventsById[occurrence.eventId] : state.item;
  const parentRule = useItem(sessionId, "event", storedEvent?.seriesId ?? null).item?.recurrence;

  const event = useMemo(() => {
    if (!storedEvent) return undefined;
    if (storedEvent.recurrence && occurrence)
      return { ...storedEvent, ...toOccurrence(occurrence) };
    return parentRule ? { ...storedEvent, recurrence: parentRule } : storedEvent;
  }, [storedEvent, occurrence, parentRule]);

  return {
    event,
    /** The series itself, which is known before its occurrence is. */
    series,
    occurrenceDate,
    isDeleted: state.isDeleted,
    /** Whether the series exists, but no longer has this occurrence. */
    isOccurrenceMissing: series !== undefined && !event && query.isSuccess,
    query: series ? query : state.query,
  };
}
