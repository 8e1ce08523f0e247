import type { StaticScreenProps } from "@react-navigation/native";

import { EventDetails } from "./details/EventDetails";
import { EventPlaceholder } from "./EventPlaceholder";
import { useEventOccurrence } from "./useEventOccurrence";

type Props = StaticScreenProps<{
  sessionId: string;
  eventId: string;
  /** Which occurrence of a series. Defaults to the next one. */
  occurrenceDate?: string;
}>;

export function EventScreen({ route }: Props) {
  const { sessionId, eventId, occurrenceDate } = route.params;
  const state = useEventOccurrence(sessionId, eventId, occurrenceDate);
  return state.event ? <EventDetails event={state.event} /> : <EventPlaceholder state={state} />;
}
