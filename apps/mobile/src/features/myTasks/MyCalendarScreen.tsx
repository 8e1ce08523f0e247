import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useIsOffline } from "../../client/hooks/useClient";
import { serializeCalendarDate } from "../../lib/calendarDate";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { pickOption } from "../../ui/overlays/pickOption";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Calendar, type CalendarRange } from "../calendar/Calendar";
import { useQuickAdd } from "../tasks/quickAdd/useQuickAdd";
import { canCreateTasks, toSessionOptions, useSessionNames } from "../tasks/taskSessions";
import { useMyCalendar } from "./useMyCalendar";
import { useOpenItem } from "./useOpenItem";

/** The user's events and due tasks across sessions. */
export function MyCalendarScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { openEvent, openTask } = useOpenItem();
  const sessionNames = useSessionNames(({ type }) => type === "full");
  const editableSessions = toSessionOptions(useSessionNames(canCreateTasks));
  const openQuickAdd = useQuickAdd();
  const [range, setRange] = useState<CalendarRange | null>(null);
  const { query, events, tasks, isComplete } = useMyCalendar(range);

  async function createEvent(startAt: Date) {
    const sessionId = await pickOption({ title: "New event in", options: editableSessions });
    if (sessionId)
      navigation.navigate("EventEditor", { sessionId, startAt: startAt.toISOString() });
  }

  function addTask(day: Date) {
    void openQuickAdd({ dueAt: serializeCalendarDate(day), dueAllDay: true });
  }

  const canCreateEvent = editableSessions.length > 0 && !isOffline;
  return (
    <Screen>
      <ScreenHeader title="My calendar" />
      <OfflineBanner />
      <Calendar
        events={events}
        tasks={tasks}
        query={query}
        isComplete={isComplete}
        onRangeChange={setRange}
        onEventPress={openEvent}
        onTaskPress={openTask}
        onCreateEvent={canCreateEvent ? (startAt) => void createEvent(startAt) : undefined}
        onCreateTask={isOffline ? undefined : addTask}
        getSessionName={(sessionId) => sessionNames[sessionId]}
      />
    </Screen>
  );
}
