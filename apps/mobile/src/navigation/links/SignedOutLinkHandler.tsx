import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { isSameServer, type AppLink } from "../../features/links/appLink";
import { setPendingLink, usePendingLinkStore } from "../../features/links/pendingLinkStore";
import { formatServerUrl } from "../../lib/serverUrl";
import { selectServer, useCredentialsStore } from "../../platform/credentialsStore";
import { useServices } from "../../platform/services";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showToast } from "../../ui/overlays/showToast";
import { checkServer } from "./useServerSwitch";

/** Shows a signed-out user that a link is pending, and offers its `serverUrl` if it differs. */
export function SignedOutLinkHandler() {
  const navigation = useNavigation();
  const { defaultServerUrl } = useServices();
  const currentUrl = useCredentialsStore((state) => state.serverUrl) ?? defaultServerUrl;
  const pendingLink = usePendingLinkStore((state) => state.link);

  function openEmailScreen(serverUrl: string) {
    navigation.dispatch(
      CommonActions.reset({
        routes: [{ name: "Welcome" }, { name: "Email", params: { serverUrl } }],
      }),
    );
  }

  async function offerServer(serverUrl: string, isInvitation: boolean) {
    const isConfirmed = await confirmAction({
      title: "Use this link's server?",
      message: `The link opens ${isInvitation ? "an invitation" : "a session"} on ${formatServerUrl(serverUrl)}. Sign in there only if you know that server.`,
      confirmLabel: "Use this server",
    });
    if (!isConfirmed || !(await checkServer(serverUrl))) return setPendingLink(null);
    selectServer(serverUrl);
    openEmailScreen(serverUrl);
  }

  const handleLink = useEffectEvent(({ destination, invitation, serverUrl }: AppLink) => {
    if (!destination && !invitation) {
      setPendingLink(null);
      showToast({ tone: "danger", message: "That link is incomplete. Ask for a new one." });
    } else if (serverUrl && !(currentUrl && isSameServer(serverUrl, currentUrl))) {
      void offerServer(serverUrl, invitation !== undefined);
    } else if (invitation && currentUrl) {
      // A user who reopens the link from their mailbox may be about to enter the code.
      const isWelcomeShown = (navigation.getState()?.index ?? 0) === 0;
      if (isWelcomeShown) openEmailScreen(currentUrl);
    } else {
      showToast({ message: "Sign in to open the link" });
    }
  });

  useEffect(() => {
    if (pendingLink) handleLink(pendingLink);
  }, [pendingLink]);

  return null;
}
