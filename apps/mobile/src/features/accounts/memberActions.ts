import Shield from "lucide-react-native/icons/shield";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserMinus from "lucide-react-native/icons/user-minus";

import type { Client } from "../../client/createClient";
import { setMemberRole } from "../../client/mutations/accounts";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { reportResult } from "../../ui/overlays/reportResult";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import type { Account, Member } from "./useAccounts";

async function changeRole(client: Client, account: Account, member: Member, role: Member["role"]) {
  const isSelf = member.id === client.userId;
  const isConfirmed =
    !isSelf ||
    (await confirmAction({
      title: "Stop being an admin?",
      message: "You'll no longer manage members and teams. Only another admin can undo this.",
      confirmLabel: "Become a member",
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  const request = setMemberRole(client, { accountId: account.id, userId: member.id }, role);
  const subject = isSelf ? "You are" : `${member.displayName} is`;
  await reportResult(request, `${subject} now ${role === "admin" ? "an admin" : "a member"}`);
}

export function showMemberActions(
  client: Client,
  account: Account,
  member: Member,
  onRemove: () => void,
) {
  showActionSheet({
    title: member.displayName,
    subtitle: member.email,
    actions: [
      member.role === "member" && {
        label: "Make admin",
        description: "Manages members, teams and the invite code",
        icon: Shield,
        onPress: () => void changeRole(client, account, member, "admin"),
      },
      member.role === "admin" && {
        label: "Remove admin role",
        description: "Stays in the account as a member",
        icon: ShieldOff,
        onPress: () => void changeRole(client, account, member, "member"),
      },
      member.id !== client.userId && {
        label: "Remove from account",
        description: "Choose who takes over their work",
        icon: UserMinus,
        isDestructive: true,
        onPress: onRemove,
      },
    ],
  });
}
