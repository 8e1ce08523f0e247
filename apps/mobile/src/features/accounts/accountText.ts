import { isToday } from "date-fns/isToday";

import { formatPastTime } from "../../lib/dateFormat";
import { pluralize } from "../../lib/text";
import { LEVELS } from "../people/levels";
import type { Account, Team } from "./useAccounts";
import type { Invitation } from "./useSentInvitations";

export function describeAccount({ isPersonal, role, memberCount }: Account): string {
  const roleLabel = role === "admin" ? "Admin" : "Member";
  if (memberCount > 1) return `${roleLabel} · ${pluralize(memberCount, "member")}`;
  return `${isPersonal ? "Personal" : roleLabel} · Just you`;
}

/** "Sent today · joins Design", or why the invitation cannot be accepted. */
export function describeInvitation(invitation: Invitation, teams: Team[]): string {
  const { state, sentAt, level, teamIds, isUndeliverable } = invitation;
  if (state === "expired") return "Expired";
  if (state === "declined") return "Declined";
  if (isUndeliverable) return "The email didn't arrive. Check the address.";
  const teamNames = teams.filter(({ id }) => teamIds.includes(id)).map(({ name }) => name);
  const parts = [`Sent ${isToday(sentAt) ? "today" : formatPastTime(sentAt)}`];
  if (level) parts.push(`${LEVELS[level].label} access`);
  if (teamNames.length > 0) parts.push(`joins ${teamNames.join(", ")}`);
  return parts.join(" · ");
}

/** "ABCD EFGH": two groups are easier to read aloud. The server ignores the space. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

export function buildJoinUrl(serverUrl: string, inviteCode: string): string {
  return `${serverUrl}/join?code=${inviteCode}`;
}

export function formatInvitation(accountName: string, inviteCode: string, serverUrl: string) {
  return `Join ${accountName} on Threadwork:\n${buildJoinUrl(serverUrl, inviteCode)}`;
}

/** Accepts a code, a join link, or a whole pasted invitation, also one from an older app. */
export function extractInviteCode(text: string): string {
  return /(?:[?&]code=|Invite code: )(\w{4} ?\w{4})/.exec(text)?.[1] ?? text;
}
