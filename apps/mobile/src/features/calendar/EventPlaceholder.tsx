import { StackActions, useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";

import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { quoteTitle } from "../items/showUndoToast";
import type { useEventOccurrence } from "./useEventOccurrence";

/** Replaces the screen of an event that is loading, failed to load, or no longer exists. */
export function EventPlaceholder({ state }: { state: ReturnType<typeof useEventOccurrence> }) {
  const navigation = useNavigation();
  const { series } = state;
  if (!series || !state.isOccurrenceMissing) {
    return <ItemScreenPlaceholder kind="event" state={state} />;
  }

  const seriesParams = { sessionId: series.sessionId, eventId: series.id };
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
