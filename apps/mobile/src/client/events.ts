import type { Message } from "../api/types";
import type { ContentCache } from "./contentCache";
import { ITEM_KINDS, type Item } from "./items";
import type { Outbox } from "./outbox";
import type { Queries } from "./queries";
import type { SessionList } from "./sessionList";
import type { AppSocket, ServerEventName } from "./socket";
import { applyMessage, getLastSequence } from "./summary";
import type { Sync } from "./sync";
import { isMentionByOther } from "./unread";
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

  function mayChangeUnreadMentions(message: Message): boolean {
    const sequences = sessions.getSession(message.sessionId)?.unreadMentionSequences ?? [];
    const isListed = sequences.includes(message.sequence);
    return message.editedAt !== null && isMentionByOther(message, userId) !== isListed;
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
    mergeMessage(message);
    if (message.deleted || mayChangeUnreadMentions(message))
      sync.scheduleSession(message.sessionId);
  });

  for (const kind of ITEM_KINDS.filter((itemKind) => itemKind !== "message")) {
    socket.on(`${kind}:update`, (item: Item<typeof kind>) => {
      content.mergeItem(kind, item);
      sync.recordEvent(item);
    });
    socket.on(`${kind}:delete`, (deletion) => {
      content.removeItem(deletion);
      sync.recordEvent(deletion);
    });
  }

  // The Session List shows task progress.
  socket.on("task:update", ({ sessionId }) => sync.scheduleSession(sessionId));
  socket.on("task:delete", ({ sessionId }) => sync.scheduleSession(sessionId));

  socket.on("session:update", (event) => {
    sync.recordEvent(event);
    sync.scheduleSession(event.sessionId);
  });

  socket.on("session:delete", ({ sessionId, reason }) => {
    sessions.removeSession(sessionId, reason);
    // By the time this event arrives, the session may have been restored or shared again.
    sync.scheduleSession(sessionId);
  });

  socket.on("session:read", ({ sessionId, ...marker }) => {
    sessions.mergeReadMarker(sessionId, marker);
    const session = sessions.getSession(sessionId);
    if (session?.unreadCount || session?.unreadMentionSequences.length) {
      sync.scheduleSession(sessionId);
    }
  });

  socket.on("session:preferences", sessions.mergePreferences);

  socket.on("user:update", (user) => users.mergeUsers([user]));

  socket.onAny((eventName: ServerEventName, payload?: { sessionId?: string }) => {
    queries.refetchForEvent(eventName, payload?.sessionId);
  });
}
