import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import type { Notification } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import type { FeedEntry } from "./feedEntry";
import { fetchLatestPage, refetchFeed, useLatestPage } from "./feedQueries";
import { claimEntries, dismissStalePushes, presentEntry } from "./pushes";
import { usePushPermission } from "./usePushPermission";

/** The kinds that an open chat already shows, as a message. */
const CHAT_KINDS: Notification["kind"][] = [
  "new_messages",
  "mentioned",
  "replied",
  "status_changed",
];

/** What an event announces. A renewal has no `id`: a session has one `new_messages` entry. */
type PushSubject = Pick<Notification, "kind" | "sessionId"> & { id?: string };

function isSubjectOf({ id, kind, sessionId }: PushSubject, entry: FeedEntry): boolean {
  return id ? entry.id === id : entry.kind === kind && entry.sessionId === sessionId;
}

function isShownInChat(
  { kind, sessionId }: PushSubject,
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
  const pendingSubjectsRef = useRef(new Set<PushSubject>());

  // A direct request, because Android pauses TanStack Query's timers in the background.
  async function deliverPush(subject: PushSubject) {
    const page = await fetchLatestPage(api);
    if (signal.aborted) return;
    const matches = page.results.filter((entry) => entry.shouldPush && isSubjectOf(subject, entry));
    const [entry] = await claimEntries(matches);
    if (signal.aborted) return;
    await Promise.all([
      entry && presentEntry(push, serverUrl, entry),
      push.setBadgeCount(page.unreadCount),
    ]);
  }

  const handleSubject = useEffectEvent(async (subject: PushSubject) => {
    if (isShownInChat(subject, navigation?.getCurrentRoute())) return;
    pendingSubjectsRef.current.add(subject);
    // After a failure the entry is unclaimed, so the badge or the next poll reports it.
    await Promise.allSettled([deliverPush(subject)]);
    pendingSubjectsRef.current.delete(subject);
  });

  useEffect(() => {
    const handleNew = (notification: Notification) => {
      if (notification.shouldPush) void handleSubject(notification);
    };
    const handleRenewal = ({ sessionId }: { sessionId: string }) =>
      void handleSubject({ kind: "new_messages", sessionId });
    socket.on("notification:new", handleNew).on("notification:renew", handleRenewal);
    return () =>
      void socket.off("notification:new", handleNew).off("notification:renew", handleRenewal);
  }, [socket]);

  // The poll presents pushes without a socket event, so nothing else would update the feed.
  useEffect(() => push.onReceive(() => void refetchFeed(queryClient)), [push, queryClient]);

  // Entries that the tab badge has counted are claimed, so that a later poll skips them.
  useEffect(() => {
    if (!latestPage || AppState.currentState !== "active") return;
    const subjects = [...pendingSubjectsRef.current];
    const isPending = (entry: FeedEntry) => subjects.some((subject) => isSubjectOf(subject, entry));
    void claimEntries(latestPage.results.filter((entry) => !isPending(entry)));
  }, [latestPage]);

  useEffect(() => {
    if (unreadCount === undefined || signal.aborted) return;
    void push.setBadgeCount(unreadCount);
  }, [push, signal, unreadCount]);

  // After a failure, the next change of the feed or the next poll tries again.
  useEffect(() => {
    if (latestPage && !signal.aborted) void Promise.allSettled([dismissStalePushes(push, api)]);
  }, [api, latestPage, push, signal]);

  // Signing out stops the poll. With permission, `registerDevice` restarts it without a prompt.
  useEffect(() => {
    if (permission === "granted") void push.registerDevice();
  }, [push, permission]);

  // A presented push may contain text from the removed session.
  useEffect(() => onSessionRemoved(() => void push.dismissAll()), [onSessionRemoved, push]);
}
