import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import type { Schemas } from "../../api/types";
import { fetchLatestPage, getLatestPage } from "../../client/feed";
import { useClient } from "../../client/hooks/useClient";
import { FEED_KEY } from "../../client/queryKeys";
import { useServices } from "../../platform/services";
import { getPushId, type FeedEntry } from "./feedEntry";
import { useLatestPage } from "./feedQueries";
import { claimEntries, dismissStalePushes, presentEntry } from "./pushes";
import { isItemShown, isShownInChat } from "./screenEntries";
import { usePushPermission } from "./usePushPermission";

/** What an event announces. A renewal has no `id`: a session has one `new_messages` entry. */
type PushSubject = Pick<FeedEntry, "kind" | "sessionId" | "createdAt"> & { id?: string };

function isSubjectOf({ id, kind, sessionId }: PushSubject, entry: FeedEntry): boolean {
  return id ? entry.id === id : entry.kind === kind && entry.sessionId === sessionId;
}

/** Presents a push for each notification that arrives while the app runs. */
export function usePushDelivery(): void {
  const { api, queryClient, socket, serverUrl, signal, onSessionRemoved } = useClient();
  const { push } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const { permission } = usePushPermission();
  const latestPage = useLatestPage();
  const badgeCount = latestPage?.badgeCount;
  const pendingSubjectsRef = useRef(new Set<PushSubject>());

  /** The client has applied the event to the cached page, unless that page lacks its entry. */
  async function loadPageOf(subject: PushSubject): Promise<Schemas["FeedPage"]> {
    const cached = getLatestPage(queryClient);
    const isApplied = (entry: FeedEntry) =>
      isSubjectOf(subject, entry) && entry.createdAt >= subject.createdAt;
    // A direct request, because Android pauses TanStack Query's timers in the background.
    return cached?.results.some(isApplied) ? cached : fetchLatestPage(api);
  }

  async function deliverPush(subject: PushSubject) {
    const page = await loadPageOf(subject);
    if (signal.aborted) return;
    const matches = page.results.filter((entry) => entry.shouldPush && isSubjectOf(subject, entry));
    const [entry] = await claimEntries(matches);
    if (signal.aborted) return;
    await Promise.all([
      entry && presentEntry(push, serverUrl, entry),
      push.setBadgeCount(page.badgeCount),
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
    const handleNew = (entry: FeedEntry) => {
      const isShown = isItemShown(entry, navigation?.getCurrentRoute());
      if (entry.shouldPush && !isShown) void handleSubject(entry);
    };
    const handleRenewal = (renewal: Schemas["NotificationRenewal"]) => {
      if (renewal.shouldPush) void handleSubject({ ...renewal, kind: "new_messages" });
    };
    socket.on("notification:new", handleNew).on("notification:renew", handleRenewal);
    return () =>
      void socket.off("notification:new", handleNew).off("notification:renew", handleRenewal);
  }, [navigation, socket]);

  // The poll presents pushes without a socket event, so nothing else would update the feed.
  useEffect(
    () =>
      push.onReceive(({ id }) => {
        const entries = getLatestPage(queryClient)?.results ?? [];
        if (socket.connected && entries.some((entry) => getPushId(entry) === id)) return;
        void queryClient.invalidateQueries({ queryKey: FEED_KEY });
      }),
    [push, queryClient, socket],
  );

  // Entries that the tab badge has counted are claimed, so that a later poll skips them.
  useEffect(() => {
    if (!latestPage || AppState.currentState !== "active") return;
    const subjects = [...pendingSubjectsRef.current];
    const isPending = (entry: FeedEntry) => subjects.some((subject) => isSubjectOf(subject, entry));
    void claimEntries(latestPage.results.filter((entry) => !isPending(entry)));
  }, [latestPage]);

  useEffect(() => {
    if (badgeCount === undefined || signal.aborted) return;
    void push.setBadgeCount(badgeCount);
  }, [badgeCount, push, signal]);

  // After a failure, the next change of the feed or the next poll tries again.
  useEffect(() => {
    if (!latestPage || signal.aborted) return;
    void Promise.allSettled([dismissStalePushes(push, api, latestPage.results)]);
  }, [api, latestPage, push, signal]);

  // Signing out stops the poll. With permission, `registerDevice` restarts it without a prompt.
  useEffect(() => {
    if (permission === "granted") void push.registerDevice();
  }, [push, permission]);

  // A presented push may contain text from the removed session.
  useEffect(() => onSessionRemoved(() => void push.dismissAll()), [onSessionRemoved, push]);
}
