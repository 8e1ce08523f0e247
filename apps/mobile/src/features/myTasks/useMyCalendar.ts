import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { CalendarEvent } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useReferencedItems } from "../../client/hooks/useContent";
import { toItemReferences } from "../../client/itemReferences";
import { getOverviewKey } from "../../client/queries";
import type { CalendarRange } from "../calendar/Calendar";
import { useMyTasks } from "./useMyTasks";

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

/** The user's events and due tasks in `range`, across sessions. */
export function useMyCalendar(range: CalendarRange | null) {
  const { api, content, userId } = useClient();
  const query = useQuery({
    queryKey: getOverviewKey("myCalendar", range),
    queryFn: range
      ? () => content.loadItemsAcrossSessions(() => fetchRange(api, range)).then(toItemReferences)
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: RANGE_CACHE_MS,
    meta: {
      refetchOn: ["event:update", "event:delete", "task:update", "task:delete", "session:update"],
      isPersisted: true,
      hasItemReferences: true,
    },
  });
  const events = useReferencedItems("event", query.data) ?? NO_EVENTS;
  const rangeTasks = useReferencedItems("task", query.data);

  // The open tasks are already cached, so they show before the range loads and while offline.
  const myTasks = useMyTasks().tasks;
  const tasks = useMemo(
    () => rangeTasks ?? myTasks?.filter((task) => task.assigneeId === userId) ?? [],
    [myTasks, rangeTasks, userId],
  );

  return { query, events, tasks };
}
