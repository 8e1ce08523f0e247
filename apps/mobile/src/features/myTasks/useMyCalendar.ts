import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { Task } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { useItemsAcrossSessions } from "../../client/hooks/useContent";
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

const includeAll = () => true;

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

/** Loads `range`, and returns the cached events and assigned tasks of all sessions. */
export function useMyCalendar(range: CalendarRange | null) {
  const client = useClient();
  const query = useQuery({
    queryKey: [...MY_CALENDAR_KEY, range],
    queryFn: range ? () => loadRange(client, range) : skipToken,
    enabled: useIsFocused(),
    gcTime: RANGE_CACHE_MS,
    meta: {
      // Only the server expands a series. Everything else is read from the content cache.
      refetchIf: { "event:update": ({ recurrence }) => recurrence !== null },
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
  const storedEvents = useItemsAcrossSessions("event", includeAll);
  const events = useMemo(
    () => listOccurrences(storedEvents, references ?? []),
    [storedEvents, references],
  );

  // My Tasks loads the overdue tasks, and the open ones before the range has loaded.
  useMyTasks();
  const tasks = useItemsAcrossSessions(
    "task",
    useCallback((task: Task) => task.assigneeId === client.userId, [client]),
  );

  return { query, events, tasks, isComplete };
}
