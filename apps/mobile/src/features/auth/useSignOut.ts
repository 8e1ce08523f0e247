import { useClient } from "../../client/hooks/useClient";
import { revokeToken } from "../../client/mutations/auth";
import { pluralize } from "../../lib/text";
import { useServices } from "../../platform/services";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { endSignIn } from "./endSignIn";

export function useSignOut() {
  const client = useClient();
  const services = useServices();

  /** Ends the sign-in on this phone and discards its unsent messages, drafts and uploads. */
  async function eraseLocalData() {
    await Promise.all([client.uploads.removeAllEntries(), endSignIn(client, services)]);
    await client.unsentStorage.removeAllKeys();
  }

  function confirmDiscard(): Promise<boolean> | boolean {
    const unsentCount = client.outbox.getEntries().length + client.uploads.getEntries().length;
    if (unsentCount === 0) return true;
    return confirmAction({
      title: "Sign out?",
      message: `You'll lose ${pluralize(unsentCount, "unsent message")}.`,
      confirmLabel: "Sign out",
      isDestructive: true,
    });
  }

  async function signOut() {
    if (!(await confirmDiscard())) return;
    // Signing out works offline too: the token's only copy is erased, and it then expires.
    await Promise.allSettled([revokeToken(client), eraseLocalData()]);
  }

  return { signOut, eraseLocalData };
}
