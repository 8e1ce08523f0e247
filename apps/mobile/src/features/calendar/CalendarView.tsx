import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import { useIsEditable } from "../../client/hooks/useSession";
import type { ItemLists } from "../../client/items";
import type { SessionViewProps } from "../items/sessionViews";
import { Calendar, type CalendarRange } from "./Calendar";

const EVENT_PAGE_SIZE = 1000;

async function fetchRange(api: Api, sessionId: string, range: CalendarRange): Promise<ItemLists> {
  const path = { sessionId };
  const [events, tasks] = await Promise.all([
    fetchAllResults((cursor) =>
      api.get("/sessions/{sessionId}/events", {
        path,
        query: { endsAfter: range.from, startsBefore: range.to, limit: EVENT_PAGE_SIZE, cursor },
      }),
    ),
    fetchAllResults((cursor) =>
      api.get("/sessions/{sessionId}/tasks", {
        path,
        // The range already covers the days' calendar dates, which are stored in UTC.
        query: { dueFrom: range.from, dueTo: range.to, timeZone: "UTC", cursor },
      }),
    ),
  ]);
  return { events, tasks };
}

/** The session's events and due tasks. */
export function CalendarView({ sessionId }: SessionViewProps) {
  const navigation = useNavigation();
  const isEditable = useIsEditable(sessionId);
  const [range, setRange] = useState<CalendarRange | null>(null);
  const query = useContentQuery({
    sessionId,
    key: ["calendar", range],
    load: async (api) => (range ? fetchRange(api, sessionId, range) : {}),
    enabled: range !== null,
  });
  const eventsById = useItems(sessionId, "event");
  const tasksById = useItems(sessionId, "task");
  const events = useMemo(() => Object.values(eventsById), [eventsById]);
  const tasks = useMemo(() => Object.values(tasksById), [tasksById]);

  function openNewEvent(startAt: Date) {
    navigation.navigate("Event", { sessionId, startAt: startAt.toISOString() });
  }

  return (
    <Calendar
      events={events}
      tasks={tasks}
      query={query}
      onRangeChange={setRange}
      onEventPress={(event) => navigation.navigate("Event", { sessionId, eventId: event.id })}
      onTaskPress={(task) => navigation.navigate("Task", { sessionId, taskId: task.id })}
      onCreateEvent={isEditable ? openNewEvent : undefined}
    />
  );
}
