import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { useClient } from "../../../client/hooks/useClient";
import { leaveAccount, type HandoverChoices } from "../../../client/mutations/departures";
import { isolateName } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { useAccount } from "../../accounts/useAccounts";
import { HandoverView } from "./HandoverView";

export function LeaveAccountScreen({ route }: StaticScreenProps<{ accountId: string }>) {
  const { accountId } = route.params;
  const client = useClient();
  const navigation = useNavigation();
  const account = useAccount(accountId);
  const name = isolateName(account?.name ?? "the account");

  async function leaveAndGoHome(choices: HandoverChoices) {
    await leaveAccount(client, accountId, choices);
    showToast({ message: `You left ${name}` });
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <HandoverView
      title={`Leave ${name}`}
      departure={{ kind: "member", accountId, userId: client.userId }}
      introduction={
        account?.memberCount === 1
          ? "You're its only member, so the account will be deleted, with its teams and labels."
          : "You'll lose its teams and the sessions shared with you there. Your messages stay."
      }
      confirmLabel="Leave account"
      onConfirm={leaveAndGoHome}
    />
  );
}
