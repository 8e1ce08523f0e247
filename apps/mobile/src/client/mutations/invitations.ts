import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { INVITATIONS_KEY } from "../queryKeys";
import { refetchAccounts } from "./accounts";

/** Awaits `request`, then starts a refetch. A rejection also suggests that the cache is stale. */
async function refetchInvitationsAfter(client: Client, request: Promise<unknown>) {
  try {
    await request;
  } finally {
    void client.queryClient.invalidateQueries({ queryKey: INVITATIONS_KEY });
  }
}

export function inviteToAccount(
  client: Client,
  accountId: string,
  body: { email: string; teamIds: string[] },
): Promise<void> {
  const path = { accountId };
  const request = client.api.post("/accounts/{accountId}/invitations", { path, body });
  return refetchInvitationsAfter(client, request);
}

export function inviteToSession(
  client: Client,
  sessionId: string,
  body: { email: string; level: Schemas["Grant"]["level"] },
): Promise<void> {
  const path = { sessionId };
  const request = client.api.post("/sessions/{sessionId}/invitations", { path, body });
  return refetchInvitationsAfter(client, request);
}

export function resendInvitation(client: Client, invitationId: string): Promise<void> {
  const request = client.api.post("/invitations/{invitationId}/resend", { path: { invitationId } });
  return refetchInvitationsAfter(client, request);
}

export function withdrawInvitation(client: Client, invitationId: string): Promise<void> {
  const request = client.api.delete("/invitations/{invitationId}", { path: { invitationId } });
  return refetchInvitationsAfter(client, request);
}

export function declineInvitation(client: Client, invitationId: string): Promise<void> {
  const path = { invitationId };
  const request = client.api.post("/invitations/{invitationId}/decline", { path });
  return refetchInvitationsAfter(client, request);
}

/** Resolves once the accounts and the sessions are loaded again. */
export async function acceptInvitation(client: Client, invitationId: string): Promise<void> {
  const request = client.api
    .post("/invitations/{invitationId}/accept", { path: { invitationId } })
    .then(() => Promise.allSettled([refetchAccounts(client), client.sessions.refreshSessions()]));
  await refetchInvitationsAfter(client, request);
}
