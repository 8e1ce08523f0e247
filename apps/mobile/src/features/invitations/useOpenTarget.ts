import { useNavigation } from "@react-navigation/native";

import { useClient } from "../../client/hooks/useClient";

interface Target {
  accountId?: string | null;
  sessionId?: string | null;
}

/** Returns a function that replaces the stack with the session or account that the user joined. */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  const { sessions } = useClient();

  return ({ accountId, sessionId }) => {
    const hasAccountSession = Object.values(sessions.store.getState().sessions).some(
      (session) => session.accountId === accountId && !session.archived,
    );
    navigation.navigate("Home", { screen: "Sessions" }, { pop: true });
    if (sessionId) navigation.navigate("Session", { sessionId });
    // An empty Session List would show nothing of the account.
    else if (accountId && !hasAccountSession) navigation.navigate("Account", { accountId });
  };
}
