import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import type { Notification } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import { fetchLatestPage, refetchFeed, useLatestPage } from "./feedQueries";
import { claimEntries, presentEntry } from "./pushes";
import { usePushPermission } from "./usePushPermission";

/** The kinds that an open chat already shows, as a message. */
const CHAT_KINDS: Notification["kind"][] = ["mentioned", "status_changed"];

function isShownInChat(
  { kind, sessionId }: Notification,
  route: { name: string; params?: object } | undefined,
): boolean {
  if (AppState.currentState !== "active" || route?.name !== "Session") return false;
  const { sessionId: openId, view = "chat" } = route.params as { sessionId: string; view?: string };
  return openId === sessionId && view === "chat" && CHAT_KINDS.includes(kind);
}

/** Presents a push for each notification that arrives while the app runs. */
export function usePushDelivery(): void {
  const { api, queryClient, socket, serverUrl, signal, onSessionRemoved } = useClient();
  const { push } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const { permission } = usePushPermission();
  const latestPage = useLatestPage();
  const unreadCount = latestPage?.unreadCount;
  const deliveringIdsRef = useRef(new Set<string>());

  // A direct request, because Android pauses TanStack Query's timers in the background.
  async function deliverPush(notificationId: string) {
    const page = await fetchLatestPage(api);
    if (signal.aborted) return;
    const [entry] = await claimEntries(page.results.filter(({ id }) => id === notificationId));
    if (signal.aborted) return;
    await Promise.all([
      entry?.shouldPush && presentEntry(push, serverUrl, entry),
      push.setBadgeCount(page.unreadCount),
    ]);
  }

  const handleNotification = useEffectEvent(async (notification: Notification) => {
    const { id, shouldPush } = notification;
    if (!shouldPush || isShownInChat(notification, navigation?.getCurrentRoute())) return;
    deliveringIdsRef.current.add(id);
    // After a failure the entry is unclaimed, so the badge or the next poll reports it.
    await Promise.allSettled([deliverPush(id)]);
    deliveringIdsRef.current.delete(id);
  });

  useEffect(() => {
    const listener = (notification: Notification) => void handleNotification(notification);
    socket.on("notification:new", listener);
    return () => void socket.off("notification:new", listener);
  }, [socket]);

  // The poll presents pushes without a socket event, so nothing else would update the feed.
  useEffect(() => push.onReceive(() => void refetchFeed(queryClient)), [push, queryClient]);

  // Entries that the tab badge has counted are claimed, so that a later poll skips them.
  useEffect(() => {
    if (!latestPage || AppState.currentState !== "active") return;
    void claimEntries(latestPage.results.filter(({ id }) => !deliveringIdsRef.current.has(id)));
  }, [latestPage]);

  useEffect(() => {
    if (unreadCount === undefined || signal.aborted) return;
    void push.setBadgeCount(unreadCount);
    if (unreadCount === 0) void push.dismissAll();
  }, [push, signal, unreadCount]);

  // Signing out stops the poll. With permission, `registerDevice` restarts it without a prompt.
  useEffect(() => {
    if (permission === "granted") void push.registerDevice();
  }, [push, permission]);

  // A presented push may contain text from the removed session.
  useEffect(() => onSessionRemoved(() => void push.dismissAll()), [onSessionRemoved, push]);
}
