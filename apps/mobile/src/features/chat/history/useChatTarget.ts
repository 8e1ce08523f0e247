import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback, useEffect, useState } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { getDefaultTarget, type ChatTarget } from "./chatTarget";

type Navigation = NativeStackNavigationProp<{ Session: { messageId?: string } }>;

interface TargetOptions {
  sessionId: string;
  /** The message that a link names. */
  requestedId: string | undefined;
}

/** Where the history opens. `key` changes with every jump, even a repeated one. */
export function useChatTarget({ sessionId, requestedId }: TargetOptions) {
  const navigation = useNavigation<Navigation>();
  const { sessions } = useClient();
  const [{ target, key }, setState] = useState<{ target: ChatTarget; key: number }>(() => ({
    target: requestedId
      ? { type: "message", messageId: requestedId }
      : getDefaultTarget(sessions.getSession(sessionId)),
    key: 0,
  }));
  const jumpToTarget = useCallback(
    (next: ChatTarget) => setState((state) => ({ target: next, key: state.key + 1 })),
    [],
  );

  const [previousId, setPreviousId] = useState(requestedId);
  if (requestedId !== previousId) {
    setPreviousId(requestedId);
    if (requestedId) jumpToTarget({ type: "message", messageId: requestedId });
  }
  // Clearing the parameter makes a repeated link to the same message change it again.
  useEffect(() => {
    if (requestedId) navigation.setParams({ messageId: undefined });
  }, [navigation, requestedId]);

  return { target, key, jumpToTarget };
}
