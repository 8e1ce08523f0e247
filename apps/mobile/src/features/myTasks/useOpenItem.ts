import { useNavigation } from "@react-navigation/native";

import type { CalendarEvent, Task } from "../../api/types";

export function useOpenItem() {
  const navigation = useNavigation();

  function openTask({ sessionId, id }: Pick<Task, "sessionId" | "id">) {
    navigation.navigate("Task", { sessionId, taskId: id });
  }

  function openEvent({ sessionId, id }: CalendarEvent) {
    navigation.navigate("Event", { sessionId, eventId: id });
  }

  return { openTask, openEvent };
}
