import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from "@tanstack/react-query";

import type { Api } from "../../api/http";
import type { Schemas } from "../../api/types";
import { FEED_EVENTS, getFeedKey, getLatestPageQuery, type FeedFilter } from "../../client/feed";
import { useClient } from "../../client/hooks/useClient";
import {
  markAllNotificationsRead,
  markNotificationRead,
} from "../../client/mutations/notifications";
import { getPushId } from "./feedEntry";
import { isReminderPushId } from "./reminders/ledger";

const FILTER_QUERIES = {
  all: {},
  unread: { unread: true },
  mentions: { kind: "mentioned" },
} as const;

export function useLatestPage() {
  return useQuery(getLatestPageQuery(useClient().api)).data;
}

export function useFeed(filter: FeedFilter) {
  const { api, queryClient } = useClient();
  const queryKey = getFeedKey(filter);

  function isListed({ id }: { id: string }): boolean {
    const pages =
      queryClient.getQueryData<InfiniteData<Schemas["FeedPage"]>>(queryKey)?.pages ?? [];
    return pages.some(({ results }) => results.some(({ refId }) => refId === id));
  }

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.get("/notifications", { query: { ...FILTER_QUERIES[filter], cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta: {
      refetchOn: ["user:update"],
      // An entry's text includes the current state and time of its item.
      refetchIf: { "task:update": isListed, "task:delete": isListed, "event:update": isListed },
      refetchOnMissed: FEED_EVENTS,
      isPersisted: true,
    },
  });
}

/** Marks one notification read, or every notification for "all". */
export function useMarkRead() {
  const client = useClient();
  return useMutation({
    mutationFn: (target: { notificationId: string } | "all") =>
      target === "all"
        ? markAllNotificationsRead(client)
        : markNotificationRead(client, target.notificationId),
  });
}

/** A reminder's push is scheduled before its notification exists, so it has another id. */
async function findNotificationId(api: Api, pushId: string): Promise<string | undefined> {
  if (!isReminderPushId(pushId)) return pushId;
  const { results } = await api.get("/notifications", { query: FILTER_QUERIES.unread });
  return results.find((entry) => getPushId(entry) === pushId)?.id;
}

/** Marks the notification of a tapped push read. */
export function useMarkPushRead() {
  const client = useClient();
  return useMutation({
    async mutationFn(pushId: string) {
      const notificationId = await findNotificationId(client.api, pushId);
      if (notificationId) await markNotificationRead(client, notificationId);
    },
  });
}
