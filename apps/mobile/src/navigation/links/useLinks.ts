import { CommonActions, NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";

import { useClient } from "../../client/hooks/useClient";
import { isSameServer, parseAppLink, type Destination } from "../../features/links/appLink";
import { buildLinkRoutes, getInvitationRoute } from "../../features/links/linkRoutes";
import {
  setPendingLink,
  takePendingLink,
  usePendingLinkStore,
  type PendingLink,
} from "../../features/links/pendingLinkStore";
import { useMarkPushRead } from "../../features/notifications/feedQueries";
import { useServices } from "../../platform/services";
import { dismissAllOverlays } from "../../ui/overlays/overlayStore";
import { useServerSwitch } from "./useServerSwitch";

function captureUrl(url: string | null, notificationId?: string) {
  const link = url && parseAppLink(url);
  if (link) setPendingLink({ ...link, notificationId });
}

/** Stores each opened link or tapped push as the pending link. */
export function useLinkCapture(): void {
  const { links, push } = useServices();
  useEffect(() => links.subscribe(captureUrl), [links]);
  useEffect(() => {
    let hasOpenedPush = false;
    // After the OS kills the process, Android recreates the activity with its original intent, so
    // the initial URL can be older than the tap that launched the app.
    void links.getInitialUrl().then((url) => !hasOpenedPush && captureUrl(url));
    return push.onOpen(({ id, url }) => {
      hasOpenedPush = true;
      captureUrl(url, id);
    });
  }, [links, push]);
}

/** Navigates to the pending link, once. */
export function usePendingLink(): void {
  const client = useClient();
  const navigation = use(NavigationContainerRefContext);
  const offerServerSwitch = useServerSwitch();
  const { mutate: markPushRead } = useMarkPushRead();
  const pendingLink = usePendingLinkStore((state) => state.link);

  /** Without access, the item's screen would stack a second Request Access on the session's. */
  async function resolveDestination(destination: Destination): Promise<Destination> {
    const { sessionId, item } = destination;
    if (!item || client.sessions.getSession(sessionId)) return destination;
    return client.sessions.refreshSession(sessionId).then(
      (session) => (session ? destination : { sessionId }),
      () => destination,
    );
  }

  function resetStack(destination: Destination) {
    if (client.signal.aborted) return;
    const state = navigation?.getRootState();
    if (!state) return;
    const routes = buildLinkRoutes(state.routes, destination);
    // A form with unsaved changes intercepts this action and requests confirmation.
    navigation?.dispatch({
      ...CommonActions.reset({ routes, index: routes.length - 1 }),
      target: state.key,
    });
  }

  const openLink = useEffectEvent(async (link: PendingLink) => {
    const { destination, invitation, serverUrl = client.serverUrl, notificationId } = link;
    dismissAllOverlays();
    if (invitation) {
      if (!isSameServer(serverUrl, client.serverUrl))
        return offerServerSwitch({ ...link, serverUrl });
      const { name, params } = getInvitationRoute(invitation);
      return navigation?.dispatch(CommonActions.navigate(name, params));
    }
    if (!destination) return navigation?.dispatch(CommonActions.navigate("LinkNotFound"));
    // Session ids are unique across servers, so a known id identifies the server under any address.
    if (
      !isSameServer(serverUrl, client.serverUrl) &&
      !client.sessions.getSession(destination.sessionId)
    ) {
      return offerServerSwitch({ destination, serverUrl });
    }
    if (notificationId) markPushRead(notificationId);
    resetStack(await resolveDestination(destination));
  });

  useEffect(() => {
    const link = client.signal.aborted ? null : takePendingLink();
    if (link) void openLink(link);
  }, [client, pendingLink]);
}
