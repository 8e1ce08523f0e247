import { LIMITS } from "../../api/generated/limits";
import type { Client } from "../../client/createClient";
import {
  addTeamMembers,
  createTeam,
  deleteTeam,
  removeTeamMember,
  renameTeam,
} from "../../client/mutations/teams";
import { pluralize } from "../../lib/text";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { pickOptions } from "../../ui/overlays/pickOption";
import { reportResult } from "../../ui/overlays/reportResult";
import { promptNewName, promptRename } from "../items/editing/promptName";
import { toPersonOptions } from "../people/personOptions";
import type { Member, Team } from "./useAccounts";

/** Resolves to the new team's id, or undefined if the user cancels. */
export function promptNewTeam(client: Client, accountId: string): Promise<string | undefined> {
  return promptNewName({
    title: "New team",
    label: "Team name",
    confirmLabel: "Create",
    maxLength: LIMITS.teamName,
    inputProps: { placeholder: "Design, Sales, Family…" },
    create: (id, name) => createTeam(client, accountId, { id, name }),
    update: (id, changes) => renameTeam(client, id, changes),
  });
}

export async function promptRenameTeam(client: Client, team: Team) {
  await promptRename({
    title: "Rename team",
    label: "Team name",
    name: team.name,
    maxLength: LIMITS.teamName,
    update: (changes) => renameTeam(client, team.id, changes),
  });
}

/** Resolves to whether the team was deleted. */
export async function confirmDeleteTeam(client: Client, team: Team): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Delete ${team.name}?`,
    message:
      "Its people stay in the account, but lose the sessions that they reach only through this team.",
    confirmLabel: "Delete team",
    isDestructive: true,
  });
  return isConfirmed && reportResult(deleteTeam(client, team.id), `${team.name} was deleted`);
}

export async function promptAddTeamMembers(client: Client, team: Team, accountMembers: Member[]) {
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
  await reportResult(addTeamMembers(client, team.id, userIds), message);
}

export async function confirmRemoveTeamMember(client: Client, team: Team, member: Member) {
  const isConfirmed = await confirmAction({
    title: `Remove ${member.displayName} from ${team.name}?`,
    message:
      "They'll lose the sessions that they reach only through this team, and their tasks there " +
      "become unassigned.",
    confirmLabel: "Remove",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const request = removeTeamMember(client, team.id, member.id);
  await reportResult(request, `${member.displayName} was removed from ${team.name}`);
}
