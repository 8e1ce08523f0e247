import { StackActions, useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";

import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { quoteTitle } from "../items/showUndoToast";
import type { useEventOccurrence } from "./useEventOccurrence";

interface EventPlaceholderProps {
  sessionId: string;
  state: ReturnType<typeof useEventOccurrence>;
}

/** Replaces the screen of an event that is loading, failed to load, or no longer exists. */
export function EventPlaceholder({ sessionId, state }: EventPlaceholderProps) {
  const navigation = useNavigation();
  const { series } = state;
  if (!series || !state.isOccurrenceMissing) {
    return <ItemScreenPlaceholder sessionId={sessionId} kind="event" state={state} />;
  }

  const seriesParams = { sessionId, eventId: series.id };
  const showNextAction = {
    label: "Show the next date",
    onPress: () => navigation.dispatch(StackActions.popTo("Event", seriesParams)),
  };
  return (
    <Screen>
      <ScreenHeader title="Event" />
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title="This date was moved or deleted"
        message={`${quoteTitle(series.title)} no longer takes place on this day.`}
        action={state.occurrenceDate ? showNextAction : undefined}
      />
    </Screen>
  );
}
