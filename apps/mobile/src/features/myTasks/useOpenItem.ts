import { useNavigation } from "@react-navigation/native";

import type { CalendarEvent, Task } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { cacheStaleItem } from "./cacheStaleItem";

/** Opens the items of an overview list, also while offline. */
export function useOpenItem() {
  const navigation = useNavigation();
  const client = useClient();
  const isOffline = useIsOffline();

  function openTask(task: Task) {
    if (isOffline) cacheStaleItem(client, "task", task);
    navigation.navigate("Task", { sessionId: task.sessionId, taskId: task.id });
  }

  function openEvent(event: CalendarEvent) {
    if (isOffline) cacheStaleItem(client, "event", event);
    navigation.navigate("Event", { sessionId: event.sessionId, eventId: event.id });
  }

  return { openTask, openEvent };
}
