import { pluralize } from "../../lib/text";
import type { Account } from "./useAccounts";

export function describeAccount({ isPersonal, role, memberCount }: Account): string {
  const roleLabel = role === "admin" ? "Admin" : "Member";
  const size = memberCount === 1 ? "Just you" : pluralize(memberCount, "member");
  return `${isPersonal ? "Personal" : roleLabel} · ${size}`;
}

/** "ABCD EFGH": two groups are easier to read aloud. The server ignores the space. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

export function formatInvitation(accountName: string, inviteCode: string, serverUrl: string) {
  return [
    `Join ${accountName} on Threadwork.`,
    `Sign in with the server ${serverUrl} and choose “Join an account”.`,
    `Invite code: ${formatInviteCode(inviteCode)}`,
  ].join("\n");
}

/** Accepts a code, or a whole pasted invitation. */
export function extractInviteCode(text: string): string {
  return /Invite code: (\w{4} \w{4})/.exec(text)?.[1] ?? text;
}
