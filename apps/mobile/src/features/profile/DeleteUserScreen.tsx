import { useClient } from "../../client/hooks/useClient";
import { deleteUser, type HandoverChoices } from "../../client/mutations/departures";
import { useSignOut } from "../auth/useSignOut";
import { HandoverView } from "../sharing/handover/HandoverView";

export function DeleteUserScreen() {
  const client = useClient();
  const { eraseLocalData } = useSignOut();

  async function deleteAndSignOut(choices: HandoverChoices) {
    await deleteUser(client, choices);
    await eraseLocalData();
  }

  return (
    <HandoverView
      title="Delete your account"
      departure={{ kind: "user" }}
      introduction="Your name, email address and photo will be erased, and you'll leave every account. This can't be undone."
      note="Your messages in shared sessions stay, under “Deleted user”. Your sessions in the trash are erased."
      confirmLabel="Delete for good"
      onConfirm={deleteAndSignOut}
    />
  );
}
