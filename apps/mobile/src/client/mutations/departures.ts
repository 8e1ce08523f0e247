/** Ends a user's access. `choices` say who takes over their sessions and open tasks. */
import { hasStatus } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { ACCOUNTS_KEY } from "../queryKeys";
import { refetchAccountsAfter, refreshSessionsOfLostAccount } from "./accounts";

export type HandoverChoices = Schemas["DepartureRequest"];

const MEMBER_ROUTE = "/accounts/{accountId}/members/{userId}/departure";

/** A 404 means that the access has already ended, such as after a lost response. */
function ignoreNotFound(error: unknown): void {
  if (!hasStatus(error, 404)) throw error;
}

export async function leaveSession(
  { api, sessions }: Client,
  sessionId: string,
  choices: HandoverChoices,
): Promise<void> {
  const options = { path: { sessionId }, body: choices };
  await api.post("/sessions/{sessionId}/departure", options).catch(ignoreNotFound);
  sessions.removeSession(sessionId, "access_lost");
}

export function removeMember(
  client: Client,
  path: { accountId: string; userId: string },
  choices: HandoverChoices,
): Promise<void> {
  const request = client.api.post(MEMBER_ROUTE, { path, body: choices }).catch(ignoreNotFound);
  return refetchAccountsAfter(client, request);
}

/** Removes the account from the cache first, so that the refetch reports no removal by an admin. */
export function leaveAccount(
  client: Client,
  accountId: string,
  choices: HandoverChoices,
): Promise<void> {
  const path = { accountId, userId: client.userId };
  const request = client.api
    .post(MEMBER_ROUTE, { path, body: choices })
    .catch(ignoreNotFound)
    .then(async () => {
      await refreshSessionsOfLostAccount(client);
      client.queryClient.setQueryData<Schemas["Account"][]>(ACCOUNTS_KEY, (accounts) =>
        accounts?.filter(({ id }) => id !== accountId),
      );
    });
  return refetchAccountsAfter(client, request);
}

export async function deleteUser({ api }: Client, choices: HandoverChoices): Promise<void> {
  await api.post("/me/departure", { body: choices });
}
