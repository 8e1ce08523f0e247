import { useNavigation } from "@react-navigation/native";

import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { ChecklistHit, EventHit, FileHit, MessageHit, SessionHit, TaskHit } from "./hits";
import type { Hit } from "./resultRows";

const HIT_COMPONENTS = {
  session: SessionHit,
  message: MessageHit,
  task: TaskHit,
  event: EventHit,
  checklist: ChecklistHit,
  file: FileHit,
};

interface HitRowProps {
  hit: Hit;
  query: string;
  showsSession: boolean;
  onOpen: () => void;
}

export function HitRow({ hit, query, showsSession, onOpen }: HitRowProps) {
  const { sessionId, id } = hit;
  const { content } = useClient();
  const navigation = useNavigation();
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  // Results that are still on screen must not show a session that has become unreachable.
  if (sessionName === undefined) return null;

  function openItem() {
    onOpen();
    switch (hit.type) {
      case "session":
        return navigation.navigate("Session", { sessionId });
      case "message":
        return navigation.navigate("Session", { sessionId, messageId: id });
      case "task":
        return navigation.navigate("Task", { sessionId, taskId: id });
      case "event":
        return navigation.navigate("Event", { sessionId, eventId: id });
      case "checklist": {
        const taskId = content.getContent(sessionId)?.items.checklist[id]?.taskId;
        return taskId
          ? navigation.navigate("Task", { sessionId, taskId })
          : navigation.navigate("Checklist", { sessionId, checklistId: id });
      }
      case "file":
        return navigation.navigate("File", { sessionId, fileId: id });
    }
  }

  const HitComponent = HIT_COMPONENTS[hit.type];
  return (
    <HitComponent
      sessionId={sessionId}
      id={id}
      query={query}
      sessionName={showsSession ? sessionName : undefined}
      onPress={openItem}
    />
  );
}
