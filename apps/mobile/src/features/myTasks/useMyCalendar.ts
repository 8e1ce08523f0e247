import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { CalendarEvent, Task } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { useReferencedItems } from "../../client/hooks/useContent";
import { toItemReferences } from "../../client/itemReferences";
import {
  listOccurrences,
  splitOccurrenceRows,
  type CalendarReference,
} from "../../client/occurrences";
import {
  listCachedRanges,
  mergeReferences,
  MY_CALENDAR_KEY,
  removeOldestRanges,
  selectCoveringRanges,
} from "../calendar/cachedRanges";
import { isRangeCovered, type CalendarRange } from "../calendar/periods";
import { useMyTasks } from "./useMyTasks";

/** A visited range stays cached, and therefore stored for offline reading, for this long. */
const RANGE_CACHE_MS = 24 * 60 * 60 * 1000;
const NO_EVENTS: CalendarEvent[] = [];
const NO_TASKS: Task[] = [];

async function fetchRange(api: Api, { from, to }: CalendarRange) {
  const [rows, tasks] = await Promise.all([
    fetchAllResults((cursor) =>
      api.get("/me/calendar/events", { query: { endsAfter: from, startsBefore: to, cursor } }),
    ),
    fetchAllResults((cursor) =>
      api.get("/me/calendar/tasks", { query: { dueFrom: from, dueTo: to, cursor } }),
    ),
  ]);
  return { ...splitOccurrenceRows(rows), tasks };
}

async function loadRange(client: Client, range: CalendarRange): Promise<CalendarReference[]> {
  const request = () => fetchRange(client.api, range);
  const { references, tasks } = await client.content.loadItemsAcrossSessions(request);
  removeOldestRanges(client.queryClient, MY_CALENDAR_KEY);
  return [...references, ...toItemReferences({ tasks })];
}

/** The merged results of the cached ranges that overlap `range`, and whether they cover it. */
function readCachedRanges({ queryClient }: Client, range: CalendarRange) {
  const cachedRanges = listCachedRanges<CalendarReference[]>(queryClient, MY_CALENDAR_KEY);
  const ranges = selectCoveringRanges(cachedRanges, range);
  return { references: mergeReferences(ranges), isComplete: isRangeCovered(range, ranges) };
}

/** The user's events and due tasks in `range`, across sessions. */
export function useMyCalendar(range: CalendarRange | null) {
  const client = useClient();
  const query = useQuery({
    queryKey: [...MY_CALENDAR_KEY, range],
    queryFn: range ? () => loadRange(client, range) : skipToken,
    gcTime: RANGE_CACHE_MS,
    meta: {
      refetchOn: ["event:update", "event:delete", "task:update", "task:delete", "session:update"],
      isPersisted: true,
      hasItemReferences: true,
    },
  });
  const { data } = query;
  const { references, isComplete } = useMemo(
    () =>
      data || !range
        ? { references: data, isComplete: data !== undefined }
        : readCachedRanges(client, range),
    [client, data, range],
  );
  const storedEvents = useReferencedItems("event", references) ?? NO_EVENTS;
  const events = useMemo(
    () => listOccurrences(storedEvents, references ?? []),
    [storedEvents, references],
  );
  const rangeTasks = useReferencedItems("task", references) ?? NO_TASKS;

  // My Tasks adds the overdue tasks, and shows the open ones before the range loads.
  const myTasks = useMyTasks().tasks ?? NO_TASKS;
  const tasks = useMemo(() => {
    const assignedTasks = myTasks.filter((task) => task.assigneeId === client.userId);
    return [...new Set([...rangeTasks, ...assignedTasks])];
  }, [client, myTasks, rangeTasks]);

  return { query, events, tasks, isComplete };
}
