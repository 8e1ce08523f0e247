import type { StaticScreenProps } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { EventEditor } from "./EventEditor";
import { EventPlaceholder } from "./EventPlaceholder";
import { createEventValues, getDefaultStart, parseEvent, type EventFields } from "./eventValues";
import { useEventOccurrence } from "./useEventOccurrence";

type Props = StaticScreenProps<{
  sessionId: string;
  eventId?: string;
  /** Which occurrence of a series. */
  occurrenceDate?: string;
  /** The start of a new event, as an ISO instant. */
  startAt?: string;
  /** The fields of a new event that duplicates another. */
  copiedFields?: EventFields;
}>;

/** Edits an event. Without `eventId` it creates one. */
export function EventEditorScreen({ route }: Props) {
  const { sessionId, eventId, occurrenceDate, startAt, copiedFields } = route.params;
  const state = useEventOccurrence(sessionId, eventId ?? null, occurrenceDate);
  // Unmounting the form after a deletion, or while the cache reloads, would discard its edits.
  const [event, setEvent] = useState(state.event);
  if (state.event && state.event !== event) setEvent(state.event);

  const newEventValues = useMemo(() => {
    if (copiedFields) return parseEvent(copiedFields);
    const now = new Date();
    return createEventValues(startAt ? new Date(startAt) : getDefaultStart(now, now));
  }, [copiedFields, startAt]);

  const placeholder = <EventPlaceholder sessionId={sessionId} state={state} />;
  if (eventId && !event) return placeholder;
  const isDeleted = event !== undefined && (state.isDeleted || state.isOccurrenceMissing);
  return (
    <EventEditor
      sessionId={sessionId}
      event={event}
      newEventValues={newEventValues}
      isCopy={copiedFields !== undefined}
      isOccurrenceMissing={state.isOccurrenceMissing}
      deletedScreen={isDeleted ? placeholder : undefined}
    />
  );
}
