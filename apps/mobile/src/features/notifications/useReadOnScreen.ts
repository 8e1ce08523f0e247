import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";

import { useClient } from "../../client/hooks/useClient";
import { markNotificationRead } from "../../client/mutations/notifications";
import { useIsForeground } from "../chat/useIsForeground";
import type { FeedEntry } from "./feedEntry";
import { useLatestPage } from "./feedQueries";
import { isItemShown, isSessionShown } from "./screenEntries";

const SUBJECT_SCREEN_NAMES = ["Session", "Task", "Event"];

/**
 * Marks the notifications of the open task, event or session read, so that they are not counted
 * or emailed. Those of a message are read through the chat's read marker.
 */
export function useReadOnScreen(): void {
  const client = useClient();
  const navigation = use(NavigationContainerRefContext);
  const isForeground = useIsForeground();
  const latestPage = useLatestPage();
  const requestedIdsRef = useRef(new Set<string>());
  const routeKeyRef = useRef<string>(undefined);

  /** A failed entry stays unread, and the next change of the screen or the feed retries it. */
  function markRead(entries: FeedEntry[]) {
    const requestedIds = requestedIdsRef.current;
    for (const { id, read } of entries) {
      if (read || requestedIds.has(id)) continue;
      requestedIds.add(id);
      markNotificationRead(client, id).catch(() => requestedIds.delete(id));
    }
  }

  /** Makes a request only if some unread entries are older than the latest page. */
  async function listUnreadEntries(): Promise<FeedEntry[]> {
    const entries = latestPage?.results.filter(({ read }) => !read) ?? [];
    if (entries.length >= (latestPage?.unreadCount ?? 0)) return entries;
    const request = client.api.get("/notifications", { query: { unread: true } });
    return request.then(({ results }) => results).catch(() => entries);
  }

  const handleNavigation = useEffectEvent(async () => {
    const route = navigation?.getCurrentRoute();
    const isNewScreen = route?.key !== routeKeyRef.current;
    routeKeyRef.current = route?.key;
    if (!isNewScreen || !route || !SUBJECT_SCREEN_NAMES.includes(route.name)) return;
    const entries = await listUnreadEntries();
    markRead(entries.filter((entry) => isItemShown(entry, route) || isSessionShown(entry, route)));
  });

  // Omits the session's entries: a new level or owner is not visible on the open session.
  const handleFeedChange = useEffectEvent((entries: FeedEntry[]) => {
    markRead(entries.filter((entry) => isItemShown(entry, navigation?.getCurrentRoute())));
  });

  useEffect(() => navigation?.addListener("state", () => void handleNavigation()), [navigation]);

  useEffect(() => {
    if (isForeground && latestPage) handleFeedChange(latestPage.results);
  }, [isForeground, latestPage]);
}
