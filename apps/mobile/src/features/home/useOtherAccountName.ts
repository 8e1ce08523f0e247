import { useMe } from "../../client/hooks/useClient";
import { useAccounts } from "../accounts/useAccounts";

/**
 * The Session List holds the sessions of every account under the current account's name. This
 * names where a session belongs instead, and is undefined for one of the current account.
 */
export function useOtherAccountName(sessionAccountId: string | null): string | undefined {
  const { accountId } = useMe();
  const { data: accounts } = useAccounts();
  if (!accounts || sessionAccountId === accountId) return undefined;
  return accounts.find(({ id }) => id === sessionAccountId)?.name ?? "Guest access";
}
