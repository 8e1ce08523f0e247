import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useIsEditable } from "../../client/hooks/useSession";
import { getOccurrenceTarget } from "../../client/occurrences";
import { serializeCalendarDate } from "../../lib/calendarDate";
import type { SessionViewProps } from "../items/sessionViews";
import { useQuickAdd } from "../tasks/quickAdd/useQuickAdd";
import { Calendar, type CalendarRange } from "./Calendar";
import { useCalendarItems } from "./useCalendarItems";

/** The session's events and due tasks. */
export function CalendarView({ sessionId }: SessionViewProps) {
  const navigation = useNavigation();
  const isEditable = useIsEditable(sessionId);
  const openQuickAdd = useQuickAdd();
  const [range, setRange] = useState<CalendarRange | null>(null);
  const { events, tasks, query, isComplete } = useCalendarItems(sessionId, range);

  function openNewEvent(startAt: Date) {
    navigation.navigate("EventEditor", { sessionId, startAt: startAt.toISOString() });
  }

  function addTask(day: Date) {
    void openQuickAdd({ sessionId, dueAt: serializeCalendarDate(day), dueAllDay: true });
  }

  return (
    <Calendar
      events={events}
      tasks={tasks}
      query={query}
      isComplete={isComplete}
      onRangeChange={setRange}
      onEventPress={(event) => navigation.navigate("Event", getOccurrenceTarget(event))}
      onTaskPress={(task) => navigation.navigate("Task", { sessionId, taskId: task.id })}
      onCreateEvent={isEditable ? openNewEvent : undefined}
      onCreateTask={isEditable ? addTask : undefined}
    />
  );
}
