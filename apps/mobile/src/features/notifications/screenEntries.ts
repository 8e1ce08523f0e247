/** Which notifications the screen in front already shows. */
import { AppState } from "react-native";

import type { FeedEntry } from "./feedEntry";

interface ScreenRoute {
  name: string;
  params?: {
    sessionId?: string;
    view?: string;
    taskId?: string;
    eventId?: string;
    occurrenceDate?: string;
  };
}

/** The kinds that an open chat already shows, as a message. */
const CHAT_KINDS: FeedEntry["kind"][] = ["new_messages", "mentioned", "replied", "status_changed"];
/** The kinds that refer to the session itself. */
const SESSION_KINDS: FeedEntry["kind"][] = ["shared", "status_changed"];

export function isShownInChat(
  { kind, sessionId }: Pick<FeedEntry, "kind" | "sessionId">,
  route: ScreenRoute | undefined,
): boolean {
  if (AppState.currentState !== "active" || route?.name !== "Session") return false;
  const { sessionId: openId, view = "chat" } = route.params ?? {};
  return openId === sessionId && view === "chat" && CHAT_KINDS.includes(kind);
}

/** Whether `route` shows the task or event of `entry`. A summary also counts other tasks. */
export function isItemShown(entry: FeedEntry, route: ScreenRoute | undefined): boolean {
  if (AppState.currentState !== "active" || entry.isSummary || entry.refDeleted) return false;
  const { taskId, eventId, occurrenceDate } = route?.params ?? {};
  if (route?.name === "Task") return entry.refId === taskId;
  const isSameOccurrence = !entry.occurrenceDate || entry.occurrenceDate === occurrenceDate;
  return route?.name === "Event" && entry.refId === eventId && isSameOccurrence;
}

export function isSessionShown(entry: FeedEntry, route: ScreenRoute | undefined): boolean {
  if (AppState.currentState !== "active" || entry.isSummary) return false;
  const isOpen = route?.name === "Session" && route.params?.sessionId === entry.sessionId;
  return isOpen && SESSION_KINDS.includes(entry.kind);
}
