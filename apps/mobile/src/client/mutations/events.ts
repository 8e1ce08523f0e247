import type { CalendarEvent, Schemas } from "../../api/types";
import { pickChangedFields } from "../../lib/changedFields";
import type { Client } from "../createClient";
import { createOrUpdate } from "./createOrUpdate";
import { mergeItemResponse } from "./mergeItemResponse";

export type NewEvent = Schemas["EventCreateRequest"] & { id: string };
export type EventChanges = Schemas["PatchedEventUpdateRequest"];

export function createEvent(
  client: Client,
  sessionId: string,
  body: NewEvent,
): Promise<CalendarEvent> {
  const { id, ...fields } = body;
  return createOrUpdate({
    create() {
      const options = { path: { sessionId }, body };
      const request = client.api.post("/sessions/{sessionId}/events", options);
      return mergeItemResponse(client, "event", request);
    },
    getChanges: (stored) => pickChangedFields(stored, fields),
    update: (changes) => updateEvent(client, id, changes),
  });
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
