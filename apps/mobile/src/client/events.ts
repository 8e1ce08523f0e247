import type { Message, Schemas } from "../api/types";
import type { ContentCache } from "./contentCache";
import { subscribeToFeedEvents } from "./feed";
import { ITEM_KINDS, type Item } from "./items";
import type { Outbox } from "./outbox";
import type { Queries } from "./queries";
import type { SessionList } from "./sessionList";
import type { AppSocket } from "./socket";
import { applyMessage, getLastSequence, hasUnread } from "./summary";
import type { Sync } from "./sync";
import { countCachedUnread, isMentionByOther } from "./unread";
import type { UserDirectory } from "./userDirectory";

interface Dependencies {
  userId: string;
  socket: AppSocket;
  sessions: SessionList;
  content: ContentCache;
  users: UserDirectory;
  outbox: Outbox;
  queries: Queries;
  sync: Sync;
}

/** Applies the server's events to the stores. */
export function subscribeToEvents(dependencies: Dependencies) {
  const { userId, socket, sessions, content, users, outbox, queries, sync } = dependencies;

  function mergeMessage(message: Message) {
    content.mergeItem("message", message);
    sessions.mergeMessage(message);
    sync.recordEvent(message, (session) => applyMessage(session, message, userId));
  }

  /** Call before `message` is merged. */
  function mayChangeUnreadState(message: Message): boolean {
    const session = sessions.getSession(message.sessionId);
    if (!session || message.authorId === userId) return false;
    const isListedMention = session.unreadMentionSequences.includes(message.sequence);
    if (message.deleted) return isListedMention || message.sequence > session.readSequence;
    const cached = content.getContent(message.sessionId)?.items.message[message.id];
    const wasEdited = message.editedAt !== (cached?.editedAt ?? null);
    return wasEdited && isMentionByOther(message, userId) !== isListedMention;
  }

  /** Returns false if only the server knows what is unread after the marker in `event`. */
  function applyReadEvent({ sessionId, ...marker }: Schemas["SessionRead"]): boolean {
    const previousVersion = sessions.getSession(sessionId)?.readVersion;
    sessions.mergeReadMarker(sessionId, marker);
    const session = sessions.getSession(sessionId);
    if (!session || !hasUnread(session)) return true;
    // The event does not say which mentions were read, or marked unread.
    if (session.unreadMentionSequences.length > 0 || session.readVersion !== previousVersion) {
      return false;
    }
    const cached = Object.values(content.getContent(sessionId)?.items.message ?? {});
    const range = { readSequence: session.readSequence, lastSequence: getLastSequence(session) };
    const count = countCachedUnread(cached, range, userId);
    // With a count of 0, the session may still be marked unread.
    if (count) sessions.setUnreadCount(sessionId, count);
    return Boolean(count);
  }

  socket.on("message:new", (message) => {
    const session = sessions.getSession(message.sessionId);
    // After a skipped message, only the server knows the unread count.
    if (!session || message.sequence > getLastSequence(session) + 1) {
      sync.scheduleSession(message.sessionId);
    }
    mergeMessage(message);
    void outbox.removeEntry(message.id);
  });

  socket.on("message:update", (message) => {
    if (mayChangeUnreadState(message)) sync.scheduleSession(message.sessionId);
    mergeMessage(message);
  });

  socket.on("task:update", ({ sessionCounts, ...task }) => {
    // My Tasks and My calendar read the content cache, also for sessions that were never opened.
    if (task.assigneeId === userId || task.approverId === userId) {
      content.trackSession(task.sessionId, task.revision);
    }
    content.mergeItem("task", task);
    sync.recordEvent(task, (session) => ({ ...session, ...sessionCounts }));
  });

  socket.on("task:delete", ({ sessionCounts, ...deletion }) => {
    content.removeItem(deletion);
    sync.recordEvent(deletion, (session) => ({ ...session, ...sessionCounts }));
  });

  for (const kind of ITEM_KINDS.filter((name) => name !== "message" && name !== "task")) {
    socket.on(`${kind}:update`, (item: Item<typeof kind>) => {
      if (kind === "event") content.trackSession(item.sessionId, item.revision);
      content.mergeItem(kind, item);
      sync.recordEvent(item);
    });
    socket.on(`${kind}:delete`, (deletion) => {
      content.removeItem(deletion);
      sync.recordEvent(deletion);
    });
  }

  socket.on("session:update", (event) => {
    // The lists that span sessions have not loaded the items of an archived one.
    if (!event.archived && sessions.getSession(event.sessionId)?.archived) {
      queries.refetchForSessions([event.sessionId]);
    }
    sync.recordEvent(event);
    // The event has no labels, no level and no items of a bulk write.
    sync.scheduleSession(event.sessionId);
  });

  socket.on("session:delete", ({ sessionId, reason }) => {
    sessions.removeSession(sessionId, reason);
    // By the time this event arrives, the session may have been restored or shared again.
    sync.scheduleSession(sessionId);
  });

  socket.on("session:read", (event) => {
    if (!applyReadEvent(event)) sync.scheduleSession(event.sessionId);
  });

  socket.on("session:preferences", sessions.mergePreferences);

  socket.on("user:update", (user) => {
    users.mergeUsers([user]);
    // A direct session has the other user's name.
    for (const { id, directUserId } of Object.values(sessions.store.getState().sessions)) {
      if (directUserId === user.id) sync.scheduleSession(id);
    }
  });

  subscribeToFeedEvents(dependencies);

  socket.onAny(queries.refetchForEvent);
}
