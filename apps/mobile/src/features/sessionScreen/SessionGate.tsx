import { CommonActions, useNavigation, type NavigationState } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { LoadState } from "../../ui/LoadState";
import { dismissAllOverlays } from "../../ui/overlays/overlayStore";
import { showToast } from "../../ui/overlays/showToast";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { RequestAccess } from "../sharing/RequestAccess";

export function getRouteSessionId(route: { params?: object }): string | undefined {
  return (route.params as { sessionId?: string } | undefined)?.sessionId;
}

/** The navigation action that removes every screen of `sessionId`. */
function createCloseAction(state: NavigationState, sessionId: string) {
  const routes = state.routes.filter((route) => getRouteSessionId(route) !== sessionId);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Fetches a session that is not cached: the user either gained access recently or has none. */
function UncachedSession({ sessionId }: { sessionId: string }) {
  const { sessions } = useClient();
  const query = useQuery({
    queryKey: ["isReachable", sessionId],
    queryFn: async () => (await sessions.refreshSession(sessionId)) !== undefined,
    gcTime: 0,
  });
  if (query.data === false) return <RequestAccess sessionId={sessionId} />;
  return (
    <Screen>
      <ScreenHeader title="Session" />
      <LoadState query={query} />
    </Screen>
  );
}

/** Shows a session's screen only while the user has access, and closes it when access ends. */
export function SessionGate({ sessionId, children }: { sessionId: string; children: ReactNode }) {
  const navigation = useNavigation();
  const { onSessionRemoved } = useClient();
  const isReachable = useSessionValue(sessionId, (session) => session !== undefined);
  const [isRemoved, setIsRemoved] = useState(false);

  useEffect(
    () =>
      onSessionRemoved(({ id, name }, reason) => {
        if (id !== sessionId) return;
        setIsRemoved(true);
        if (!navigation.isFocused()) return;
        dismissAllOverlays();
        showToast({
          message:
            reason === "deleted"
              ? `“${name}” was deleted`
              : `You no longer have access to “${name}”`,
        });
      }),
    [navigation, onSessionRemoved, sessionId],
  );

  // This runs after the children have unmounted, so no form can prevent the screen's removal.
  useEffect(() => {
    if (isRemoved) navigation.dispatch((state) => createCloseAction(state, sessionId));
  }, [isRemoved, navigation, sessionId]);

  if (isRemoved) return null;
  return isReachable ? children : <UncachedSession sessionId={sessionId} />;
}
