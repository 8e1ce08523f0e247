import { useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { useClient } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import { removeMember, type HandoverChoices } from "../../../client/mutations/departures";
import { isolateName } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { useAccount, useMembers } from "../../accounts/useAccounts";
import { HandoverView } from "./HandoverView";

export function RemoveMemberScreen({
  route,
}: StaticScreenProps<{ accountId: string; userId: string }>) {
  const { accountId, userId } = route.params;
  const client = useClient();
  const navigation = useNavigation();
  const name = isolateName(useUser(userId)?.displayName ?? "this member");
  const email = useMembers(accountId).data?.find(({ id }) => id === userId)?.email;
  const accountName = isolateName(useAccount(accountId)?.name ?? "the account");

  async function removeAndGoBack(choices: HandoverChoices) {
    await removeMember(client, { accountId, userId }, choices);
    showToast({ message: `${name} was removed` });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <HandoverView
      title={`Remove ${name}`}
      subtitle={email}
      departure={{ kind: "member", accountId, userId }}
      introduction={`They'll lose the teams and sessions of ${accountName}. Their messages and direct conversations stay. The invitations that they sent end, and the invite code is replaced.`}
      note="If they have work in sessions that you can't open, it passes to people in those sessions. Sessions that only they can open go with them."
      confirmLabel="Remove"
      onConfirm={removeAndGoBack}
    />
  );
}
