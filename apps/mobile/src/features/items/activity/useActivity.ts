import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { getSessionKey } from "../../../client/queries";
import type { ActivityEntry } from "./describeActivity";

const NO_ENTRIES: ActivityEntry[] = [];

function listOldestFirst({ pages }: InfiniteData<Schemas["ActivityPage"]>): ActivityEntry[] {
  return pages.flatMap((page) => page.results).reverse();
}

/** The newest entries of an item's history, oldest first. `query.fetchNextPage` adds earlier ones. */
export function useActivity(kind: "task" | "event", item: { id: string; sessionId: string }) {
  const { api } = useClient();
  const isThisItem = ({ id }: { id: string }) => id === item.id;
  const query = useInfiniteQuery({
    queryKey: getSessionKey(item.sessionId, "activity", item.id),
    queryFn: ({ pageParam: cursor }) =>
      kind === "task"
        ? api.get("/tasks/{taskId}/activity", { path: { taskId: item.id }, query: { cursor } })
        : api.get("/events/{eventId}/activity", { path: { eventId: item.id }, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listOldestFirst,
    enabled: useIsFocused(),
    meta: {
      refetchIf: { "task:update": isThisItem, "event:update": isThisItem },
      // A bulk write publishes only session:update.
      refetchOn: ["session:update"],
    },
  });
  return { entries: query.data ?? NO_ENTRIES, query };
}
