import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import { showError } from "../../ui/overlays/showError";
import { formatInvitation } from "./accountText";
import type { Account } from "./useAccounts";

/** Returns a function that opens the system share sheet, or undefined for a non-admin. */
export function useShareInvitation(account: Account | undefined): (() => void) | undefined {
  const { serverUrl } = useClient();
  const { links } = useServices();
  if (!account?.inviteCode) return undefined;
  const invitation = formatInvitation(account.name, account.inviteCode, serverUrl);
  return () => void links.shareText(invitation).catch(showError);
}
