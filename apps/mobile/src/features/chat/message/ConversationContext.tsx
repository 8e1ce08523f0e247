import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from "react";

import type { Message } from "../../../api/types";
import type { Conversation } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import { useTurnIntoTask } from "../../myTasks/useTurnIntoTask";
import { showMessageActions } from "./showMessageActions";

interface ConversationValue extends Conversation {
  showActions: (message: Message) => void;
}

const ConversationContext = createContext<ConversationValue | null>(null);

/** Its value never changes for a conversation, so it causes no row to render again. */
export function ConversationProvider(props: Conversation & { children: ReactNode }) {
  const { sessionId, cardMessageId, children } = props;
  const client = useClient();
  const turnIntoTask = useTurnIntoTask(sessionId);
  const turnIntoTaskRef = useRef(turnIntoTask);
  useEffect(() => {
    turnIntoTaskRef.current = turnIntoTask;
  });

  const value = useMemo(() => {
    const conversation = { sessionId, cardMessageId };
    function showActions(message: Message) {
      showMessageActions({ client, conversation, message, turnIntoTask: turnIntoTaskRef.current });
    }
    return { ...conversation, showActions };
  }, [cardMessageId, client, sessionId]);

  return <ConversationContext value={value}>{children}</ConversationContext>;
}

export function useConversation(): ConversationValue {
  const value = use(ConversationContext);
  if (!value) throw new Error("useConversation requires a ConversationProvider ancestor");
  return value;
}
