import { LIMITS } from "../../api/generated/limits";
import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { refetchAccounts, refetchAccountsAfter } from "./accounts";

type Team = Schemas["Team"];

export async function createTeam(
  client: Client,
  accountId: string,
  body: Pick<Team, "id" | "name">,
): Promise<Team> {
  const team = await client.api.post("/accounts/{accountId}/teams", { path: { accountId }, body });
  await refetchAccounts(client);
  return team;
}

export async function renameTeam(
  client: Client,
  teamId: string,
  body: Required<Schemas["PatchedTeamRenameRequest"]>,
): Promise<Team> {
  const team = await client.api.patch("/teams/{teamId}", { path: { teamId }, body });
  await refetchAccounts(client);
  return team;
}

export function deleteTeam(client: Client, teamId: string): Promise<void> {
  return refetchAccountsAfter(client, client.api.delete("/teams/{teamId}", { path: { teamId } }));
}

/** Sends `userIds` in batches of `LIMITS.userIds`, the most that one request accepts. */
export function addTeamMembers(client: Client, teamId: string, userIds: string[]): Promise<void> {
  async function sendBatches() {
    for (let start = 0; start < userIds.length; start += LIMITS.userIds) {
      const body = { userIds: userIds.slice(start, start + LIMITS.userIds) };
      await client.api.post("/teams/{teamId}/members", { path: { teamId }, body });
    }
  }
  return refetchAccountsAfter(client, sendBatches());
}

export function removeTeamMember(client: Client, teamId: string, userId: string): Promise<void> {
  const path = { teamId, userId };
  const request = client.api.delete("/teams/{teamId}/members/{userId}", { path });
  return refetchAccountsAfter(client, request);
}
