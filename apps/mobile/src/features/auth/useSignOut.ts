import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { endSignIn } from "./endSignIn";
import { enqueueSignOut } from "./pendingSignOuts";
import { setSignInEnded } from "./SignInEndedNotice";
import { formatSignOutWarning } from "./signOutWarning";

export function useSignOut() {
  const client = useClient();
  const services = useServices();

  /** Ends the sign-in on this phone and discards its unsent messages, drafts and uploads. */
  async function eraseLocalData() {
    // Deleting the user causes a 401, which can arrive before that request's own response.
    setSignInEnded(false);
    await Promise.all([client.uploads.removeAllEntries(), endSignIn(client, services)]);
    await client.unsentStorage.removeAllKeys();
  }

  function confirmDiscard(): Promise<boolean> | boolean {
    const message = formatSignOutWarning(client);
    if (message === undefined) return true;
    return confirmAction({
      title: "Sign out?",
      message,
      confirmLabel: "Sign out",
      isDestructive: true,
    });
  }

  async function signOut() {
    if (!(await confirmDiscard())) return;
    const { serverUrl, token, unsentWork } = client;
    enqueueSignOut({ serverUrl, token, cancellations: unsentWork.cancellations.getEntries() });
    await eraseLocalData();
  }

  /** Runs `onSignedOut` as soon as the sign-in ends, and not if the user cancels. */
  async function signOutAndRun(onSignedOut: () => void) {
    // `signOut` resolves long after the sign-in ends on a slow network.
    client.signal.addEventListener("abort", onSignedOut);
    await signOut();
    client.signal.removeEventListener("abort", onSignedOut);
  }

  return { signOut, signOutAndRun, eraseLocalData };
}
