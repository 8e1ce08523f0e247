import { useInfiniteQuery, useMutation, useQuery, type QueryClient } from "@tanstack/react-query";

import type { Api } from "../../api/http";
import { useClient } from "../../client/hooks/useClient";
import {
  markAllNotificationsRead,
  markNotificationRead,
} from "../../client/mutations/notifications";
import { FEED_KEY } from "../../client/queryKeys";
import { getPushId } from "./feedEntry";
import { isReminderPushId } from "./reminders/ledger";

const LATEST_ENTRY_COUNT = 20;
const FEED_EVENTS = ["notification:new", "notification:renew", "notification:update"] as const;
const FILTER_QUERIES = {
  all: {},
  unread: { unread: true },
  mentions: { kind: "mentioned" },
} as const;

export type FeedFilter = keyof typeof FILTER_QUERIES;

/** The unread counts and the newest entries: all that the badges and pushes need. */
export function fetchLatestPage(api: Api) {
  return api.get("/notifications", { query: { limit: LATEST_ENTRY_COUNT } });
}

export function useLatestPage() {
  const { api } = useClient();
  return useQuery({
    queryKey: [...FEED_KEY, "latest"],
    queryFn: () => fetchLatestPage(api),
    meta: { refetchOn: [...FEED_EVENTS], isPersisted: true },
  }).data;
}

export function useFeed(filter: FeedFilter) {
  const { api } = useClient();
  return useInfiniteQuery({
    queryKey: [...FEED_KEY, filter],
    queryFn: ({ pageParam: cursor }) =>
      api.get("/notifications", { query: { ...FILTER_QUERIES[filter], cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: {
      refetchOn: [...FEED_EVENTS, "task:delete", "user:update"],
      isPersisted: true,
    },
  });
}

export function refetchFeed(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FEED_KEY });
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
