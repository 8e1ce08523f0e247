import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryMeta,
} from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { useMemo } from "react";

import type { Schemas } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { useReferencedItems } from "../../client/hooks/useContent";
import { toItemReferences, type ItemReference } from "../../client/itemReferences";
import { getOverviewKey } from "../../client/queries";
import { getFirstDayOfWeek } from "../../lib/deviceLocale";
import { describeIdentity, findNamesakeIds } from "../people/identity";
import type { Figure, Overview, Scope } from "./figures";

const ISO_SUNDAY = 7;

/** Only the server counts, so every task event of a session in the scope outdates the result. */
function createQueryMeta({ sessions }: Client, { accountId }: Pick<Scope, "accountId">): QueryMeta {
  const isInScope = ({ sessionId }: { sessionId: string }) =>
    accountId === undefined || sessions.getSession(sessionId)?.accountId === accountId;
  return {
    // A bulk edit, archiving and a change of access send only session:update.
    refetchIf: { "task:update": isInScope, "task:delete": isInScope, "session:update": isInScope },
    // A task becomes overdue when its time passes.
    changesWithoutEvent: true,
    isCostly: true,
    isPersisted: true,
  };
}

/** The device's zone and week, by which the server decides "overdue" and "this week". */
function getCalendarQuery() {
  return {
    timeZone: getCalendars()[0].timeZone ?? undefined,
    firstWeekday: getFirstDayOfWeek() || ISO_SUNDAY,
  };
}

function toOverview({ users, people, ...overview }: Schemas["Overview"]): Overview {
  const namesakeIds = findNamesakeIds(users);
  const identities = new Map(users.map((user) => [user.id, describeIdentity(user, namesakeIds)]));
  return {
    ...overview,
    people: people.map((load) => ({ ...load, identity: identities.get(load.userId) })),
  };
}

/** While its screen is not in front, an event only marks the result as stale. */
export function useOverview(accountId: string | undefined) {
  const client = useClient();
  const { api, users } = client;
  return useQuery({
    queryKey: getOverviewKey("team", { accountId }),
    async queryFn() {
      const query = { accountId, ...getCalendarQuery() };
      const response = await api.get("/me/overview", { query });
      users.mergeUsers(response.users);
      return toOverview(response);
    },
    enabled: useIsFocused(),
    meta: createQueryMeta(client, { accountId }),
  });
}

async function fetchTaskPage(
  { api, content }: Client,
  query: Scope & { figure: Figure; cursor: string | undefined },
) {
  const { tasks, counts, nextCursor } = await content.loadItemsAcrossSessions(async () => {
    const { results, ...page } = await api.get("/me/overview/tasks", {
      query: { ...query, ...getCalendarQuery() },
    });
    return { tasks: results, ...page };
  });
  return { references: toItemReferences({ tasks }), counts, nextCursor };
}

/** A task whose due date changes between two requests can be on both pages. */
function listUniqueReferences(pages: { references: ItemReference[] }[]): ItemReference[] {
  const references = pages.flatMap((page) => page.references);
  return [...new Map(references.map((reference) => [reference.id, reference])).values()];
}

/** `tasks` is undefined until the list has loaded. `counts` stays while another figure loads. */
export function useFigureTasks(scope: Scope, figure: Figure) {
  const client = useClient();
  const query = useInfiniteQuery({
    queryKey: getOverviewKey("teamTasks", scope, figure),
    queryFn: ({ pageParam: cursor }) => fetchTaskPage(client, { ...scope, figure, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta: createQueryMeta(client, scope),
  });
  const pages = query.isPlaceholderData ? undefined : query.data?.pages;
  const references = useMemo(() => pages && listUniqueReferences(pages), [pages]);
  const tasks = useReferencedItems("task", references);
  return { query, tasks, counts: query.data?.pages[0]?.counts };
}
