import { LIMITS } from "../../api/generated/limits";
import type { Client } from "../../client/createClient";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { promptText } from "../../ui/overlays/promptText";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { extractInviteCode } from "./accountText";
import { refetchAccounts, type Account } from "./useAccounts";

/** Awaits a write and reports its result. Resolves with whether it succeeded. */
export async function saveChange(client: Client, request: Promise<unknown>, message: string) {
  try {
    await request;
    showToast({ message });
    return true;
  } catch (error) {
    showError(error);
    return false;
  } finally {
    // A refusal also means that this phone's copy may be out of date.
    void refetchAccounts(client);
  }
}

export async function switchAccount(client: Client, account: Account) {
  if (client.me.getState().accountId === account.id) return;
  const request = client.api.patch("/me", { body: { accountId: account.id } }).then(client.setMe);
  await saveChange(client, request, `New sessions now go to ${account.name}`);
}

export async function joinAccount(client: Client) {
  await promptText({
    title: "Join an account",
    message: "Ask one of its admins for the invite code.",
    label: "Invite code",
    confirmLabel: "Join",
    inputProps: { placeholder: "ABCD EFGH", autoCapitalize: "characters", autoCorrect: false },
    async onSubmit(text) {
      const body = { inviteCode: extractInviteCode(text) };
      const account = await client.api.post("/accounts/join", { body });
      await refetchAccounts(client);
      showToast({ tone: "success", message: `You joined ${account.name}` });
    },
  });
}

export async function renameAccount(client: Client, account: Account) {
  await promptText({
    title: "Rename account",
    label: "Account name",
    initialValue: account.name,
    maxLength: LIMITS.accountName,
    async onSubmit(name) {
      const path = { accountId: account.id };
      await client.api.patch("/accounts/{accountId}", { path, body: { name } });
      await refetchAccounts(client);
    },
  });
}

export async function rotateInviteCode(client: Client, accountId: string) {
  const isConfirmed = await confirmAction({
    title: "Replace the invite code?",
    message: "The current code stops working. People who already joined stay in the account.",
    confirmLabel: "Replace code",
  });
  if (!isConfirmed) return;
  const request = client.api.post("/accounts/{accountId}/invite-code", { path: { accountId } });
  await saveChange(client, request, "Invite code replaced");
}

/** Resolves with whether the user left. */
export async function leaveAccount(client: Client, account: Account): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Leave ${account.name}?`,
    message:
      "You'll lose its teams and the sessions shared with you there. Sessions that you share " +
      "pass to someone in them; your private ones move to your personal account.",
    confirmLabel: "Leave",
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const path = { accountId: account.id, userId: client.userId };
  const request = client.api.delete("/accounts/{accountId}/members/{userId}", { path });
  return saveChange(client, request, `You left ${account.name}`);
}
