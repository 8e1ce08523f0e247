import type { StaticScreenProps } from "@react-navigation/native";
import { useMemo } from "react";

import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { useEditedItem } from "../items/useEditedItem";
import { EventEditor } from "./EventEditor";
import { createEventValues, getDefaultStart } from "./eventValues";

type Props = StaticScreenProps<{
  sessionId: string;
  eventId?: string;
  /** The start of a new event, as an ISO instant. */
  startAt?: string;
}>;

/** Shows and edits an event. Without `eventId` it creates one. */
export function EventScreen({ route }: Props) {
  const { sessionId, eventId, startAt } = route.params;
  const state = useEditedItem(sessionId, "event", eventId);
  const event = state.item;
  const newEventValues = useMemo(() => {
    const now = new Date();
    return createEventValues(startAt ? new Date(startAt) : getDefaultStart(now, now));
  }, [startAt]);

  const placeholder = <ItemScreenPlaceholder kind="event" state={state} />;
  if (eventId && !event) return placeholder;
  return (
    <EventEditor
      key={eventId}
      sessionId={sessionId}
      event={event}
      newEventValues={newEventValues}
      deletedScreen={event && state.isDeleted ? placeholder : undefined}
    />
  );
}
