/** Detects the changes that affect the user's reminders, from the client's stores and events. */
import type { Schemas, Session } from "../../../api/types";
import type { SessionContent } from "../../../client/content";
import type { Client } from "../../../client/createClient";
import type { Item } from "../../../client/items";
import { DEVICE_KEY } from "../../../client/queryKeys";
import type { Unsubscribe } from "../../../platform/types";
import type { ReminderPredicate } from "./scheduler";

type RemindedItem = Item<"task"> | Item<"event">;

interface ChangeHandlers {
  /** The server's list may have changed. */
  onOutdated: () => void;
  /** The reminders that match `predicate` are certainly wrong. */
  onInvalid: (predicate: ReminderPredicate) => void;
}

/** The values that set the times of the item's reminders, or null if `userId` gets none. */
function getSchedule(item: RemindedItem, userId: string): string | null {
  if ("dueAt" in item) {
    const isOwnOpenTask = item.assigneeId === userId && item.status !== "completed";
    return isOwnOpenTask && !item.dueAllDay ? item.dueAt : null;
  }
  const { attendeeIds, reminderMinutes, startAt, allDay, recurrence } = item;
  const isAttending = attendeeIds.length === 0 || attendeeIds.includes(userId);
  if (!isAttending || reminderMinutes === null) return null;
  return JSON.stringify([reminderMinutes, startAt, allDay, recurrence]);
}

/** The values that the time and the text of the item's reminders depend on. */
function getReminderInputs(item: RemindedItem, userId: string): string | null {
  const schedule = getSchedule(item, userId);
  if (schedule === null) return null;
  // A series also changes by dates that the phone does not hold, so every revision counts.
  return `${schedule} ${"dueAt" in item ? item.title : item.revision}`;
}

function canRemind(session: Session | undefined): boolean {
  return session !== undefined && !session.archived && session.notify !== "none";
}

/** `previous` is undefined for an item that was not cached. */
interface ItemChange {
  item: RemindedItem;
  previous?: RemindedItem;
}

function listItemChanges(content: SessionContent, previous?: SessionContent): ItemChange[] {
  return (["task", "event"] as const)
    .filter((kind) => content.items[kind] !== previous?.items[kind])
    .flatMap((kind) =>
      Object.values<RemindedItem>(content.items[kind]).map((item) => ({
        item,
        previous: previous?.items[kind][item.id],
      })),
    )
    .filter((change) => change.item !== change.previous);
}

function listDeletedIds({ deletionRevisions }: SessionContent, previous?: SessionContent) {
  if (deletionRevisions === previous?.deletionRevisions) return [];
  return [...deletionRevisions.keys()].filter((id) => !previous?.deletionRevisions.has(id));
}

function watchItems(client: Client, { onOutdated, onInvalid }: ChangeHandlers): Unsubscribe {
  const { userId, socket, content } = client;

  function handleChanges(changes: ItemChange[], deletedIds: string[]) {
    const invalidIds = new Set(deletedIds);
    for (const { item, previous } of changes) {
      const schedule = getSchedule(item, userId);
      const inputs = getReminderInputs(item, userId);
      if (inputs !== null && inputs !== (previous && getReminderInputs(previous, userId))) {
        onOutdated();
      }
      if (schedule === null || (previous && getSchedule(previous, userId) !== schedule)) {
        invalidIds.add(item.id);
      }
    }
    if (invalidIds.size > 0) onInvalid(({ refId }) => invalidIds.has(refId));
  }

  // The cache has the user's own writes and synced changes. An event that gives the user a
  // reminder starts to cache its session, so the listeners below only have to remove reminders.
  const unsubscribe = content.store.subscribe((state, previousState) => {
    for (const [sessionId, current] of Object.entries(state)) {
      const previous = previousState[sessionId];
      if (current === previous) continue;
      handleChanges(listItemChanges(current, previous), listDeletedIds(current, previous));
    }
  });
  const handleUpdate = (item: RemindedItem) => {
    if (getSchedule(item, userId) === null) handleChanges([], [item.id]);
  };
  const handleDeletion = ({ id }: { id: string }) => handleChanges([], [id]);
  socket.on("task:update", handleUpdate).on("task:delete", handleDeletion);
  socket.on("event:update", handleUpdate).on("event:delete", handleDeletion);
  return () => {
    unsubscribe();
    socket.off("task:update", handleUpdate).off("task:delete", handleDeletion);
    socket.off("event:update", handleUpdate).off("event:delete", handleDeletion);
  };
}

function watchSessions(client: Client, { onOutdated, onInvalid }: ChangeHandlers): Unsubscribe {
  const unsubscribe = client.sessions.store.subscribe(({ sessions }, { sessions: previous }) => {
    if (Object.values(sessions).some((row) => canRemind(row) && !canRemind(previous[row.id]))) {
      onOutdated();
    }
    const invalidIds = Object.keys(previous).filter(
      (id) => canRemind(previous[id]) && !canRemind(sessions[id]),
    );
    if (invalidIds.length > 0) onInvalid(({ sessionId }) => invalidIds.includes(sessionId));
  });
  // A bulk write sends only `session:update`.
  client.socket.on("session:update", onOutdated);
  const unsubscribeFromMissedEvents = client.onEventsMissed(onOutdated);
  return () => {
    unsubscribe();
    unsubscribeFromMissedEvents();
    client.socket.off("session:update", onOutdated);
  };
}

function watchSettings(client: Client, { onOutdated, onInvalid }: ChangeHandlers): Unsubscribe {
  const getDevice = () => client.queryClient.getQueryData<Schemas["Device"]>(DEVICE_KEY);
  let lastDevice = getDevice();
  const unsubscribeFromDevice = client.queryClient.getQueryCache().subscribe(() => {
    const device = getDevice();
    if (!device || device === lastDevice) return;
    lastDevice = device;
    onInvalid(({ kind }) => !device.pushEnabled || device.prefs[kind] === false);
    onOutdated();
  });
  const unsubscribeFromProfile = client.me.subscribe(({ timeZone }, previous) => {
    if (timeZone !== previous.timeZone) onOutdated();
  });
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromProfile();
  };
}

export function watchChanges(client: Client, handlers: ChangeHandlers): Unsubscribe {
  const subscriptions = [watchItems, watchSessions, watchSettings].map((watch) =>
    watch(client, handlers),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
