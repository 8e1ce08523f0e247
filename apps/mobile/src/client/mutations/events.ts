import type { CalendarEvent, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { getFieldChanges } from "./fieldChanges";
import { mergeItemResponse } from "./mergeItemResponse";

export type NewEvent = Schemas["EventCreateRequest"] & { id: string };
export type EventChanges = Schemas["PatchedEventUpdateRequest"];

export function getEventChanges(baseFields: EventChanges, fields: EventChanges): EventChanges {
  return getFieldChanges(baseFields, fields, [
    ["title"],
    ["notes"],
    ["startAt", "endAt", "allDay"],
  ]);
}

export function createEvent(
  client: Client,
  sessionId: string,
  body: NewEvent,
): Promise<CalendarEvent> {
  const request = client.api.post("/sessions/{sessionId}/events", { path: { sessionId }, body });
  return mergeItemResponse(client, "event", request);
}

export function updateEvent(
  client: Client,
  eventId: string,
  body: EventChanges,
): Promise<CalendarEvent> {
  const request = client.api.patch("/events/{eventId}", { path: { eventId }, body });
  return mergeItemResponse(client, "event", request);
}

export async function deleteEvent({ api, content }: Client, eventId: string): Promise<void> {
  content.removeItem(await api.delete("/events/{eventId}", { path: { eventId } }));
}
