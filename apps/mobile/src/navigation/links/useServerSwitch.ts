import { verifyServer } from "../../api/verifyServer";
import { useClient } from "../../client/hooks/useClient";
import { useSignOut } from "../../features/auth/useSignOut";
import type { AppLink } from "../../features/links/appLink";
import { setPendingLink } from "../../features/links/pendingLinkStore";
import { formatServerUrl } from "../../lib/serverUrl";
import { selectServer } from "../../platform/credentialsStore";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showToast } from "../../ui/overlays/showToast";

/** Resolves to whether a server responds at `serverUrl`, and shows a toast if none does. */
export function checkServer(serverUrl: string): Promise<boolean> {
  return verifyServer(serverUrl).then(
    () => true,
    (error: Error) => {
      showToast({ tone: "danger", message: error.message });
      return false;
    },
  );
}

/** Returns a function that offers to sign out, then stores the link as the pending link. */
export function useServerSwitch(): (link: AppLink & { serverUrl: string }) => Promise<void> {
  const client = useClient();
  const { signOutAndRun } = useSignOut();

  return async (link) => {
    const isConfirmed = await confirmAction({
      title: "This link is for another server",
      message: `It opens ${link.invitation ? "an invitation" : "a session"} on ${formatServerUrl(link.serverUrl)}, and you're signed in to ${formatServerUrl(client.serverUrl)}. Switch only if you know that server.`,
      confirmLabel: "Sign out and switch",
    });
    if (!isConfirmed || !(await checkServer(link.serverUrl))) return;

    await signOutAndRun(() => {
      selectServer(link.serverUrl);
      setPendingLink(link);
    });
  };
}
