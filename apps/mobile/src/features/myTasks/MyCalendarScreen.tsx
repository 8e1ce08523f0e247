import { useNavigation } from "@react-navigation/native";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { CalendarEvent } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { getOverviewKey } from "../../client/queries";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { pickOption } from "../../ui/overlays/pickOption";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Calendar, type CalendarRange } from "../calendar/Calendar";
import { canCreateTasks, toSessionOptions, useSessionNames } from "./taskSessions";
import { useMyTasks } from "./useMyTasks";
import { useOpenItem } from "./useOpenItem";

/** A visited range stays cached, and therefore stored for offline reading, for this long. */
const RANGE_CACHE_MS = 24 * 60 * 60 * 1000;
const NO_EVENTS: CalendarEvent[] = [];

async function fetchRange(api: Api, { from, to }: CalendarRange) {
  const [events, tasks] = await Promise.all([
    fetchAllResults((cursor) =>
      api.get("/me/calendar/events", { query: { endsAfter: from, startsBefore: to, cursor } }),
    ),
    fetchAllResults((cursor) =>
      api.get("/me/calendar/tasks", { query: { dueFrom: from, dueTo: to, cursor } }),
    ),
  ]);
  return { events, tasks };
}

/** The user's events and due tasks across sessions. */
export function MyCalendarScreen() {
  const navigation = useNavigation();
  const { api, userId } = useClient();
  const isOffline = useIsOffline();
  const { openEvent, openTask } = useOpenItem();
  const sessionNames = useSessionNames(({ type }) => type === "full");
  const editableSessions = toSessionOptions(useSessionNames(canCreateTasks));
  const [range, setRange] = useState<CalendarRange | null>(null);
  const query = useQuery({
    queryKey: getOverviewKey("myCalendar", range),
    queryFn: range ? () => fetchRange(api, range) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: RANGE_CACHE_MS,
    meta: {
      refetchOn: ["event:update", "event:delete", "task:update", "task:delete", "session:update"],
      isPersisted: true,
    },
  });

  // The open tasks are already known, so they show before the range loads and while offline.
  const myTasks = useMyTasks().data;
  const tasks = useMemo(
    () => query.data?.tasks ?? myTasks?.filter((task) => task.assigneeId === userId) ?? [],
    [myTasks, query.data, userId],
  );

  async function createEvent(startAt: Date) {
    const sessionId = await pickOption({ title: "New event in", options: editableSessions });
    if (sessionId) navigation.navigate("Event", { sessionId, startAt: startAt.toISOString() });
  }

  const canCreateEvent = editableSessions.length > 0 && !isOffline;
  return (
    <Screen>
      <ScreenHeader title="My calendar" />
      <OfflineBanner />
      <Calendar
        events={query.data?.events ?? NO_EVENTS}
        tasks={tasks}
        query={{ ...query, isSuccess: query.isSuccess && !query.isPlaceholderData }}
        onRangeChange={setRange}
        onEventPress={openEvent}
        onTaskPress={openTask}
        onCreateEvent={canCreateEvent ? (startAt) => void createEvent(startAt) : undefined}
        getSessionName={(sessionId) => sessionNames[sessionId]}
      />
    </Screen>
  );
}
