import { useNavigation } from "@react-navigation/native";

import type { CalendarEvent, Task } from "../../api/types";
import { getOccurrenceTarget } from "../../client/occurrences";

export function useOpenItem() {
  const navigation = useNavigation();

  function openTask({ sessionId, id }: Pick<Task, "sessionId" | "id">) {
    navigation.navigate("Task", { sessionId, taskId: id });
  }

  function openEvent(event: CalendarEvent) {
    navigation.navigate("Event", getOccurrenceTarget(event));
  }

  return { openTask, openEvent };
}
