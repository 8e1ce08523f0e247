import type { StaticScreenProps } from "@react-navigation/native";

import { useIsOffline } from "../../client/hooks/useClient";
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
  // Offline, the next occurrence can be unknown. The series then shows with its first one.
  const isSeriesShown = useIsOffline() && occurrenceDate === undefined && state.query.isError;
  const event = state.event ?? (isSeriesShown ? state.series : undefined);
  return event ? (
    <EventDetails event={event} />
  ) : (
    <EventPlaceholder sessionId={sessionId} state={state} />
  );
}
