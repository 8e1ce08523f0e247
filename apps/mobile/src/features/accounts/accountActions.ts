import { LIMITS } from "../../api/generated/limits";
import type { Client } from "../../client/createClient";
import {
  createAccount,
  joinAccount,
  renameAccount,
  rotateInviteCode,
  switchAccount,
} from "../../client/mutations/accounts";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { promptText } from "../../ui/overlays/promptText";
import { reportResult } from "../../ui/overlays/reportResult";
import { showToast } from "../../ui/overlays/showToast";
import { promptNewName } from "../items/editing/promptName";
import { extractInviteCode } from "./accountText";
import type { Account } from "./useAccounts";

export async function selectAccount(client: Client, account: Account) {
  if (client.me.getState().accountId === account.id) return;
  const request = switchAccount(client, account.id);
  await reportResult(request, `New sessions now go to ${account.name}`);
}

/** Resolves to the new account's id, or undefined if the user cancels. */
export function promptNewCompany(client: Client): Promise<string | undefined> {
  return promptNewName({
    title: "Create a company",
    label: "Company name",
    confirmLabel: "Create",
    maxLength: LIMITS.accountName,
    inputProps: {
      placeholder: "Northwind Studio",
      hint: "You're its admin, and you keep your personal account.",
      autoCapitalize: "words",
    },
    create: (id, name) => createAccount(client, { id, name }),
    update: (id, { name }) => renameAccount(client, id, name),
  });
}

export async function promptJoinAccount(client: Client) {
  await promptText({
    title: "Join an account",
    message: "Ask one of its admins for the invite code, or paste their link.",
    label: "Invite code",
    confirmLabel: "Join",
    inputProps: { placeholder: "ABCD EFGH", autoCapitalize: "characters", autoCorrect: false },
    async onSubmit(text) {
      const account = await joinAccount(client, extractInviteCode(text));
      showToast({ tone: "success", message: `You joined ${account.name}` });
    },
  });
}

export async function promptRenameAccount(client: Client, account: Account) {
  await promptText({
    title: "Rename account",
    label: "Account name",
    initialValue: account.name,
    maxLength: LIMITS.accountName,
    onSubmit: (name) => renameAccount(client, account.id, name),
  });
}

export async function confirmRotateInviteCode(client: Client, accountId: string) {
  const isConfirmed = await confirmAction({
    title: "Replace the invite code?",
    message:
      "The current code and link stop working. People who already joined stay in the account.",
    confirmLabel: "Replace code",
  });
  if (isConfirmed) await reportResult(rotateInviteCode(client, accountId), "Invite code replaced");
}
