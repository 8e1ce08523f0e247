import type { CalendarEvent, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { getOccurrenceTarget, isRepeating, type EventIdentity } from "../occurrences";
import { getFieldChanges } from "./fieldChanges";
import { mergeItemResponse } from "./mergeItemResponse";

export type NewEvent = Schemas["EventCreateRequest"] & { id: string };
export type EventChanges = Schemas["PatchedEventUpdateRequest"];

/** The occurrences of a series that a write applies to. */
export type EventScope = "this" | "following" | "all";

export function getEventChanges(baseFields: EventChanges, fields: EventChanges): EventChanges {
  return getFieldChanges(baseFields, fields, [
    ["title"],
    ["notes"],
    ["location"],
    ["startAt", "endAt", "allDay"],
  ]);
}

function getRequestOptions(event: EventIdentity, scope: EventScope | undefined) {
  const { eventId, occurrenceDate } = getOccurrenceTarget(event);
  return { path: { eventId }, query: { scope, occurrenceDate } };
}

export function createEvent(
  client: Client,
  sessionId: string,
  body: NewEvent,
): Promise<CalendarEvent> {
  const request = client.api.post("/sessions/{sessionId}/events", { path: { sessionId }, body });
  return mergeItemResponse(client, "event", request);
}

/** Resolves to the event that was written, which for "this" and "following" can be a new one. */
export async function updateEvent(
  client: Client,
  event: EventIdentity,
  body: EventChanges,
  scope?: EventScope,
): Promise<CalendarEvent> {
  const request = client.api.patch("/events/{eventId}", {
    ...getRequestOptions(event, scope),
    body,
  });
  const savedEvent = await mergeItemResponse(client, "event", request);
  // The response omits the other parts of the series that changed.
  if (isRepeating(event)) client.sync.scheduleSession(event.sessionId);
  return savedEvent;
}

/** Resolves to the id under which the trash holds what was deleted. */
export async function deleteEvent(
  { api, content, sync }: Client,
  event: EventIdentity,
  scope?: EventScope,
): Promise<string> {
  const deletion = await api.delete("/events/{eventId}", getRequestOptions(event, scope));
  content.removeItem(deletion);
  if (isRepeating(event)) sync.scheduleSession(event.sessionId);
  return deletion.id;
}
