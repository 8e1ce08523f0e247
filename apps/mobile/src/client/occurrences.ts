/**
 * The server expands a repeating event. The content cache holds the series once, and a range holds
 * only the times of its occurrences. These pure functions separate and recombine the two.
 */
import type { CalendarEvent, Schemas } from "../api/types";
import type { ItemReference } from "./itemReferences";

/** A row of a range list: an event with the times of one of its occurrences. */
export type OccurrenceRow = Schemas["EventOccurrence"];

export type Occurrence = Pick<CalendarEvent, "occurrenceDate" | "startAt" | "endAt" | "allDay">;

/** An item in a range of the calendar. Only a series has `occurrences`. */
export interface CalendarReference extends ItemReference {
  occurrences?: Occurrence[];
}

/** The event as it is stored: a series has the times of its first occurrence. */
export function toStoredEvent({ firstStartAt, firstEndAt, ...row }: OccurrenceRow): CalendarEvent {
  if (!row.recurrence) return row;
  return { ...row, startAt: firstStartAt, endAt: firstEndAt, occurrenceDate: null };
}

export function toOccurrence({ occurrenceDate, startAt, endAt, allDay }: Occurrence): Occurrence {
  return { occurrenceDate, startAt, endAt, allDay };
}

/** Splits `rows` into each event once, and one reference to each. */
export function splitOccurrenceRows(rows: readonly OccurrenceRow[]) {
  const eventsById = new Map<string, CalendarEvent>();
  const referencesById = new Map<string, CalendarReference>();
  for (const row of rows) {
    const { id, sessionId } = row;
    const reference = referencesById.get(id) ?? { kind: "event", sessionId, id };
    if (row.recurrence) (reference.occurrences ??= []).push(toOccurrence(row));
    referencesById.set(id, reference);
    eventsById.set(id, toStoredEvent(row));
  }
  return { events: [...eventsById.values()], references: [...referencesById.values()] };
}

/**
 * Replaces each series in `events` with its occurrences in `references`. An occurrence that was
 * edited after its range loaded is omitted, because it is now an event of its own.
 */
export function listOccurrences(
  events: readonly CalendarEvent[],
  references: readonly CalendarReference[],
): CalendarEvent[] {
  const occurrencesById = new Map(references.map(({ id, occurrences }) => [id, occurrences]));
  const editedKeys = new Set(
    events.flatMap(({ seriesId, occurrenceDate }) =>
      seriesId ? `${seriesId}:${occurrenceDate}` : [],
    ),
  );
  return events.flatMap((event) => {
    if (!event.recurrence) return event;
    return (occurrencesById.get(event.id) ?? [])
      .filter(({ occurrenceDate }) => !editedKeys.has(`${event.id}:${occurrenceDate}`))
      .map((occurrence) => ({ ...event, ...occurrence }));
  });
}

/** An event, or one occurrence of it, as a write or a route refers to it. */
export type EventIdentity = Pick<CalendarEvent, "id" | "sessionId"> &
  Partial<Pick<CalendarEvent, "recurrence" | "seriesId" | "occurrenceDate">>;

/** Whether `event` is a series, one of its occurrences, or an occurrence that was edited. */
export function isRepeating({ recurrence, seriesId }: EventIdentity): boolean {
  return Boolean(recurrence ?? seriesId);
}

/** What identifies the occurrence `event` in a route or a request. An edited one needs no date. */
export function getOccurrenceTarget({ sessionId, id, seriesId, occurrenceDate }: EventIdentity) {
  return {
    sessionId,
    eventId: id,
    occurrenceDate: seriesId ? undefined : (occurrenceDate ?? undefined),
  };
}
