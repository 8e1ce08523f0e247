import { createContext, use, useMemo, type ReactNode } from "react";
import useLatestCallback from "use-latest-callback";

import type { Message } from "../../../api/types";
import type { Conversation } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import { useChatSlots } from "../chatSlots";
import { showMessageActions } from "./showMessageActions";

interface ConversationValue extends Conversation {
  showActions: (message: Message) => void;
}

const ConversationContext = createContext<ConversationValue | null>(null);

/** Its value never changes for a conversation, so it causes no row to re-render. */
export function ConversationProvider(props: Conversation & { children: ReactNode }) {
  const { sessionId, cardMessageId, children } = props;
  const client = useClient();
  const { useMessageActions } = useChatSlots();
  const listActions = useLatestCallback(useMessageActions(sessionId));

  const value = useMemo(() => {
    const conversation = { sessionId, cardMessageId };
    function showActions(message: Message) {
      const featureActions = listActions(message);
      showMessageActions({ client, conversation, message, featureActions });
    }
    return { ...conversation, showActions };
  }, [cardMessageId, client, listActions, sessionId]);

  return <ConversationContext value={value}>{children}</ConversationContext>;
}

export function useConversation(): ConversationValue {
  const value = use(ConversationContext);
  if (!value) throw new Error("useConversation requires a ConversationProvider ancestor");
  return value;
}
