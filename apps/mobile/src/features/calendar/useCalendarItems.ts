import { useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import type { ItemLists } from "../../client/items";
import { isRangeCovered, type CalendarRange } from "./periods";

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

function listRanges(keys: unknown[][]): CalendarRange[] {
  return keys.flatMap(([name, range]) => (name === "calendar" ? [range as CalendarRange] : []));
}

/** Loads `range`, and returns all of the session's cached events and tasks. */
export function useCalendarItems(sessionId: string, range: CalendarRange | null) {
  const query = useContentQuery({
    sessionId,
    key: ["calendar", range],
    load: async (api) => (range ? fetchRange(api, sessionId, range) : {}),
    enabled: range !== null,
    isCached: (keys) => range !== null && isRangeCovered(range, listRanges(keys)),
  });
  const eventsById = useItems(sessionId, "event");
  const tasksById = useItems(sessionId, "task");
  const events = useMemo(() => Object.values(eventsById), [eventsById]);
  const tasks = useMemo(() => Object.values(tasksById), [tasksById]);
  return { events, tasks, query };
}
