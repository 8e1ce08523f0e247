import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import type { ReactNode } from "react";

import { useIsOffline } from "../../client/hooks/useClient";
import { EventMessageCard } from "../calendar/EventMessageCard";
import { ChatSlotsContext, type ChatSlots, type ListMessageActions } from "../chat/chatSlots";
import { ChecklistMessageCard } from "../checklists/ChecklistMessageCard";
import { AttachButton } from "../files/AttachButton";
import { FileMessageCard } from "../files/FileMessageCard";
import { PendingUploads } from "../files/PendingUploads";
import { TaskLine } from "../myTasks/TaskLine";
import { useQuickAdd } from "../tasks/quickAdd/useQuickAdd";
import { SourceTaskLinks } from "../tasks/SourceTaskLinks";
import { TaskMessageCard } from "../tasks/TaskMessageCard";
import { useTurnIntoTask } from "../tasks/useTurnIntoTask";

function useMessageActions(sessionId: string): ListMessageActions {
  const isOffline = useIsOffline();
  const turnIntoTask = useTurnIntoTask(sessionId);
  return (message) => {
    if (!turnIntoTask || message.kind !== "text") return [];
    const onPress = () => turnIntoTask(message);
    return [{ label: "Turn into task", icon: CircleCheckBig, isDisabled: isOffline, onPress }];
  };
}

const CHAT_SLOTS: ChatSlots = {
  cards: {
    task: TaskMessageCard,
    event: EventMessageCard,
    checklist: ChecklistMessageCard,
    file: FileMessageCard,
  },
  TaskLine,
  MessageFooter: SourceTaskLinks,
  AttachButton,
  PendingUploads,
  useQuickAdd,
  useMessageActions,
};

/** Wraps every screen, because a task's screen shows a conversation too. */
export function ChatSlotsProvider({ children }: { children: ReactNode }) {
  return <ChatSlotsContext value={CHAT_SLOTS}>{children}</ChatSlotsContext>;
}
