import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { ACCOUNTS_KEY, ME_KEY } from "../queryKeys";

const MEMBER_ROUTE = "/accounts/{accountId}/members/{userId}";

interface Membership {
  accountId: string;
  userId: string;
}

/** Refetches the accounts with their members and teams, and the user's `accountId`. */
export async function refetchAccounts({ queryClient }: Client): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY }),
    queryClient.invalidateQueries({ queryKey: ME_KEY }),
  ]);
}

/** Awaits `request`, then starts a refetch. A rejection also suggests that the cache is stale. */
export async function refetchAccountsAfter(client: Client, request: Promise<unknown>) {
  try {
    await request;
  } finally {
    void refetchAccounts(client);
  }
}

/** Await it before an account leaves the cache. Its sessions would otherwise show as a guest's. */
export async function refreshSessionsOfLostAccount({ sessions }: Client): Promise<void> {
  // After a failure, the next sync removes them.
  await sessions.refreshSessions().catch(() => {});
}

/** The new account becomes the user's current one. */
export async function createAccount(
  client: Client,
  body: { id: string; name: string },
): Promise<Schemas["Account"]> {
  const account = await client.api.post("/accounts", { body });
  await refetchAccounts(client);
  return account;
}

export function previewAccount(
  client: Client,
  inviteCode: string,
): Promise<Schemas["AccountPreview"]> {
  return client.api.post("/accounts/preview", { body: { inviteCode } });
}

/** Resolves once the accounts and the sessions are loaded again. */
export async function joinAccount(client: Client, inviteCode: string): Promise<Schemas["Account"]> {
  const account = await client.api.post("/accounts/join", { body: { inviteCode } });
  await Promise.allSettled([refetchAccounts(client), client.sessions.refreshSessions()]);
  return account;
}

/** Sets the account in which the user's new sessions are created. */
export function switchAccount(client: Client, accountId: string): Promise<void> {
  const request = client.api.patch("/me", { body: { accountId } }).then(client.setMe);
  return refetchAccountsAfter(client, request);
}

export async function renameAccount(
  client: Client,
  accountId: string,
  name: string,
): Promise<Schemas["Account"]> {
  const account = await client.api.patch("/accounts/{accountId}", {
    path: { accountId },
    body: { name },
  });
  await refetchAccounts(client);
  return account;
}

export function rotateInviteCode(client: Client, accountId: string): Promise<void> {
  const request = client.api.post("/accounts/{accountId}/invite-code", { path: { accountId } });
  return refetchAccountsAfter(client, request);
}

export function setMemberRole(
  client: Client,
  { accountId, userId }: Membership,
  role: Schemas["Member"]["role"],
): Promise<void> {
  const request = client.api.patch(MEMBER_ROUTE, { path: { accountId, userId }, body: { role } });
  return refetchAccountsAfter(client, request);
}
