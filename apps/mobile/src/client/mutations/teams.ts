import { LIMITS } from "../../api/generated/limits";
import type { Schemas } from "../../api/types";
import { pickChangedFields } from "../../lib/changedFields";
import type { Client } from "../createClient";
import { refetchAccounts, refetchAccountsAfter } from "./accounts";
import { createOrUpdate } from "./createOrUpdate";

type Team = Schemas["Team"];

export function createTeam(
  client: Client,
  accountId: string,
  body: Pick<Team, "id" | "name">,
): Promise<Team> {
  return createOrUpdate({
    async create() {
      const options = { path: { accountId }, body };
      const team = await client.api.post("/accounts/{accountId}/teams", options);
      await refetchAccounts(client);
      return team;
    },
    getChanges: (stored) => pickChangedFields(stored, { name: body.name }),
    update: () => renameTeam(client, body.id, body.name),
  });
}

export async function renameTeam(client: Client, teamId: string, name: string): Promise<Team> {
  const team = await client.api.patch("/teams/{teamId}", { path: { teamId }, body: { name } });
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
