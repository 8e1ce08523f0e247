import { skipToken, useQuery, type QueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { CalendarEvent, Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useReferencedItems } from "../../client/hooks/useContent";
import { toItemReferences, type ItemReference } from "../../client/itemReferences";
import { getOverviewKey } from "../../client/queries";
import { isRangeCovered, type CalendarRange } from "../calendar/periods";
import { useMyTasks } from "./useMyTasks";

/** A visited range stays cached, and therefore stored for offline reading, for this long. */
const RANGE_CACHE_MS = 24 * 60 * 60 * 1000;
const NO_EVENTS: CalendarEvent[] = [];
const NO_TASKS: Task[] = [];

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

/** The merged results of the cached ranges that overlap `range`, and whether they cover it. */
function readCachedRanges(queryClient: QueryClient, range: CalendarRange) {
  const results = queryClient
    .getQueriesData<ItemReference[]>({ queryKey: getOverviewKey("myCalendar") })
    .flatMap(([key, data]) => (data ? { ...(key.at(-1) as CalendarRange), data } : []))
    .filter(({ from, to }) => from < range.to && to > range.from);
  const referencesById = new Map(
    results.flatMap(({ data }) => data).map((reference) => [reference.id, reference]),
  );
  return { references: [...referencesById.values()], isComplete: isRangeCovered(range, results) };
}

/** The user's events and due tasks in `range`, across sessions. */
export function useMyCalendar(range: CalendarRange | null) {
  const { api, content, queryClient, userId } = useClient();
  const query = useQuery({
    queryKey: getOverviewKey("myCalendar", range),
    queryFn: range
      ? () => content.loadItemsAcrossSessions(() => fetchRange(api, range)).then(toItemReferences)
      : skipToken,
    gcTime: RANGE_CACHE_MS,
    meta: {
      refetchOn: ["event:update", "event:delete", "task:update", "task:delete", "session:update"],
      isPersisted: true,
      hasItemReferences: true,
    },
  });
  const { references, isComplete } =
    query.data || !range
      ? { references: query.data, isComplete: query.data !== undefined }
      : readCachedRanges(queryClient, range);
  const events = useReferencedItems("event", references) ?? NO_EVENTS;
  const rangeTasks = useReferencedItems("task", references) ?? NO_TASKS;

  // The open tasks are already cached, so they show before the range loads and while offline.
  const myTasks = useMyTasks().tasks ?? NO_TASKS;
  const tasks = useMemo(() => {
    if (isComplete) return rangeTasks;
    return [...new Set([...rangeTasks, ...myTasks.filter((task) => task.assigneeId === userId)])];
  }, [isComplete, myTasks, rangeTasks, userId]);

  return { query, events, tasks, isComplete };
}
