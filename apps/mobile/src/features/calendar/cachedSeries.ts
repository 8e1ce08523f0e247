import type { CalendarEvent } from "../../api/types";
import type { Client } from "../../client/createClient";

/** The series of `occurrence`, with the times of its first occurrence. Undefined until loaded. */
export function getCachedSeries(
  { content }: Client,
  occurrence: CalendarEvent,
): CalendarEvent | undefined {
  return content.getContent(occurrence.sessionId)?.items.event[
    occurrence.seriesId ?? occurrence.id
  ];
}
