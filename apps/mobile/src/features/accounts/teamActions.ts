import { randomUUID } from "expo-crypto";

import { LIMITS } from "../../api/generated/limits";
import type { Client } from "../../client/createClient";
import { pluralize } from "../../lib/text";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { pickOptions } from "../../ui/overlays/pickOption";
import { promptText } from "../../ui/overlays/promptText";
import { createWithValues } from "../items/createWithValues";
import { toPersonOptions } from "../people/personOptions";
import { saveChange } from "./accountActions";
import { refetchAccounts, type Member, type Team } from "./useAccounts";

/** Resolves with the new team's id, or undefined if the user cancels. */
export async function createTeam(client: Client, accountId: string): Promise<string | undefined> {
  const id = randomUUID();
  const submittedName = await promptText({
    title: "New team",
    label: "Team name",
    confirmLabel: "Create",
    maxLength: LIMITS.teamName,
    inputProps: { placeholder: "Design, Sales, Family…" },
    async onSubmit(name) {
      const path = { accountId };
      await createWithValues(
        { name },
        () => client.api.post("/accounts/{accountId}/teams", { path, body: { id, name } }),
        () => client.api.patch("/teams/{teamId}", { path: { teamId: id }, body: { name } }),
      );
      await refetchAccounts(client);
    },
  });
  return submittedName === undefined ? undefined : id;
}

export async function renameTeam(client: Client, team: Team) {
  await promptText({
    title: "Rename team",
    label: "Team name",
    initialValue: team.name,
    maxLength: LIMITS.teamName,
    async onSubmit(name) {
      await client.api.patch("/teams/{teamId}", { path: { teamId: team.id }, body: { name } });
      await refetchAccounts(client);
    },
  });
}

/** Resolves with whether the team was deleted. */
export async function deleteTeam(client: Client, team: Team): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Delete ${team.name}?`,
    message:
      "Its people stay in the account, but lose the sessions that they reach only through this team.",
    confirmLabel: "Delete team",
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const request = client.api.delete("/teams/{teamId}", { path: { teamId: team.id } });
  return saveChange(client, request, `${team.name} was deleted`);
}

async function postTeamMembers({ api }: Client, teamId: string, userIds: string[]) {
  for (let start = 0; start < userIds.length; start += LIMITS.userIds) {
    const body = { userIds: userIds.slice(start, start + LIMITS.userIds) };
    await api.post("/teams/{teamId}/members", { path: { teamId }, body });
  }
}

export async function addTeamMembers(client: Client, team: Team, accountMembers: Member[]) {
  const candidates = accountMembers.filter(({ id }) => !team.memberIds.includes(id));
  const userIds = await pickOptions<string>({
    title: `Add to ${team.name}`,
    options: toPersonOptions(candidates, client.userId),
    selected: [],
    confirmLabel: "Add",
    emptyMessage: "Everyone in the account is already in this team.",
  });
  if (!userIds?.length) return;
  const message = `Added ${pluralize(userIds.length, "person", "people")}`;
  await saveChange(client, postTeamMembers(client, team.id, userIds), message);
}

export async function removeTeamMember(client: Client, team: Team, member: Member) {
  const isConfirmed = await confirmAction({
    title: `Remove ${member.displayName} from ${team.name}?`,
    message:
      "They'll lose the sessions that they reach only through this team, and their tasks there " +
      "become unassigned.",
    confirmLabel: "Remove",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const path = { teamId: team.id, userId: member.id };
  const request = client.api.delete("/teams/{teamId}/members/{userId}", { path });
  await saveChange(client, request, `${member.displayName} was removed from ${team.name}`);
}
