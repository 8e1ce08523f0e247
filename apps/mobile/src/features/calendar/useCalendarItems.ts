import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import { useSessionValue } from "../../client/hooks/useSession";
import {
  listOccurrences,
  splitOccurrenceRows,
  type CalendarReference,
} from "../../client/occurrences";
import { TASK_STATUSES } from "../tasks/taskLabels";
import {
  getSessionCalendarKey,
  listCachedRanges,
  mergeReferences,
  removeOldestRanges,
  selectCoveringRanges,
} from "./cachedRanges";
import { useCalendarModeStore } from "./calendarModeStore";
import { isRangeCovered, type CalendarRange } from "./periods";

const EVENT_PAGE_SIZE = 1000;
const OPEN_STATUSES = TASK_STATUSES.filter((status) => status !== "completed");

/** The occurrences of a session's series in one range. Its other items are in the content cache. */
export interface RangeOccurrences {
  /** The occurrences include every change up to this revision of the session. */
  revision: number;
  references: CalendarReference[];
}

async function fetchRange(api: Api, sessionId: string, range: CalendarRange) {
  const path = { sessionId };
  const [rows, tasks] = await Promise.all([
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
  return { ...splitOccurrenceRows(rows), tasks };
}

function getKnownRevision({ sessions, content }: Client, sessionId: string): number {
  return Object.values(content.getContent(sessionId)?.items.event ?? {}).reduce(
    (revision, event) => Math.max(revision, event.revision),
    sessions.getSession(sessionId)?.revision ?? 0,
  );
}

async function loadRange(
  client: Client,
  sessionId: string,
  range: CalendarRange,
): Promise<RangeOccurrences> {
  const revision = getKnownRevision(client, sessionId);
  const request = () => fetchRange(client.api, sessionId, range);
  const { references } = await client.content.loadItems(sessionId, request, ["calendar", range]);
  removeOldestRanges(client.queryClient, getSessionCalendarKey(sessionId));
  return { revision, references: references.filter(({ occurrences }) => occurrences) };
}

/** Combines the ranges that were loaded earlier, for a `range` that is loading or is offline. */
function readCachedRanges(client: Client, sessionId: string, range: CalendarRange) {
  const ranges = selectCoveringRanges(
    listCachedRanges<RangeOccurrences>(client.queryClient, getSessionCalendarKey(sessionId)),
    range,
  );
  return {
    revision: Math.min(...ranges.map(({ data }) => data.revision)),
    references: mergeReferences(ranges.map((each) => ({ ...each, data: each.data.references }))),
    isCovered: isRangeCovered(range, ranges),
  };
}

function hasCachedItems({ content }: Client, sessionId: string, range: CalendarRange): boolean {
  const completeRanges = (content.getContent(sessionId)?.completeLists ?? []).flatMap(
    ({ key: [name, listRange] }) => (name === "calendar" ? [listRange as CalendarRange] : []),
  );
  return isRangeCovered(range, completeRanges);
}

/** Loads the tasks that are or can become overdue, which the agenda lists whatever its range. */
function useOpenTasksQuery(sessionId: string, isEnabled: boolean) {
  return useContentQuery({
    sessionId,
    key: ["tasks", "open"],
    enabled: isEnabled,
    load: async (api) => ({
      tasks: await fetchAllResults((cursor) =>
        api.get("/sessions/{sessionId}/tasks", {
          path: { sessionId },
          query: { status: OPEN_STATUSES, cursor },
        }),
      ),
    }),
  });
}

/** Loads `range`, and returns the session's cached tasks and events, a series once per occurrence. */
export function useCalendarItems(sessionId: string, range: CalendarRange | null) {
  const client = useClient();
  const hasSession = useSessionValue(sessionId, (session) => session !== undefined);
  const query = useQuery({
    queryKey: [...getSessionCalendarKey(sessionId), range],
    queryFn: range && hasSession ? () => loadRange(client, sessionId, range) : skipToken,
    meta: { isPersisted: true },
  });
  const { data, refetch } = query;
  const loaded = useMemo(() => {
    if (data) return { ...data, isCovered: true };
    return range ? readCachedRanges(client, sessionId, range) : undefined;
  }, [client, data, range, sessionId]);

  const eventsById = useItems(sessionId, "event");
  const tasksById = useItems(sessionId, "task");
  const events = useMemo(
    () => listOccurrences(Object.values(eventsById), loaded?.references ?? []),
    [eventsById, loaded],
  );
  const tasks = useMemo(() => Object.values(tasksById), [tasksById]);

  const isOutdated = Object.values(eventsById).some(
    ({ recurrence, revision }) => recurrence && loaded && revision > loaded.revision,
  );
  const shouldRefetch = isOutdated && query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (shouldRefetch) void refetch();
  }, [shouldRefetch, data, refetch]);

  const isAgenda = useCalendarModeStore(({ mode }) => mode === "agenda");
  const openTasksQuery = useOpenTasksQuery(sessionId, isAgenda);

  const isCurrent = query.isSuccess && !query.isStale;
  const isCached =
    range !== null && loaded?.isCovered === true && hasCachedItems(client, sessionId, range);
  const isRangeComplete = isCurrent || (isCached && !(isOutdated && query.isError));
  return {
    events,
    tasks,
    query: isAgenda && !query.error ? openTasksQuery : query,
    isComplete: isRangeComplete && (!isAgenda || openTasksQuery.isSuccess),
  };
}
