import { buildPage, OTHER_USER_ID, SESSION_ID } from "./factories";

export const MENTION_MESSAGE_ID = "00000000-0000-4000-8000-00000000000c";

export function buildFeedEntry(fields = {}) {
  return {
    id: "notification-1",
    kind: "mentioned",
    sessionId: SESSION_ID,
    sessionName: "Q3 Launch",
    actorId: OTHER_USER_ID,
    refKind: "message",
    refId: MENTION_MESSAGE_ID,
    refDeleted: false,
    isSummary: false,
    headline: [
      { text: "Ben", isEmphasized: true },
      { text: " mentioned you", isEmphasized: false },
    ],
    preview: "@Ana pricing is ready",
    read: false,
    shouldPush: true,
    createdAt: "2027-03-12T09:00:00.000Z",
    ...fields,
  };
}

export function buildRenewal(fields = {}) {
  const { sessionId, actorId, refId, headline, preview, shouldPush } = buildFeedEntry();
  const createdAt = "2027-03-12T09:01:00.000Z";
  return { sessionId, actorId, refId, headline, preview, shouldPush, createdAt, ...fields };
}

export function buildFeedPage(entries, fields = {}) {
  const unreadCount = entries.filter((entry) => !entry.read).length;
  return buildPage(entries, {
    unreadCount,
    badgeCount: unreadCount,
    unreadMentionCount: 0,
    isQuietTime: false,
    ...fields,
  });
}
