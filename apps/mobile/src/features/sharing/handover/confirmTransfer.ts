import type { Client } from "../../../client/createClient";
import { getPeopleQuery } from "../../../client/hooks/useSession";
import { transferSession } from "../../../client/mutations/sharing";
import { isolateName } from "../../../lib/text";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { toPersonOptions } from "../../people/personOptions";
import { pickPerson } from "../../people/pickPerson";

/** Lets the owner pick a new owner among the people with access. */
export async function confirmTransfer(client: Client, sessionId: string) {
  const userId = await pickPerson(client, {
    title: "New owner",
    sessionId,
    toOptions: (people, currentUserId) =>
      toPersonOptions(people, currentUserId).filter(({ value }) => value !== currentUserId),
  });
  const people = client.queryClient.getQueryData(getPeopleQuery(client, sessionId).queryKey);
  const successor = people?.find(({ id }) => id === userId);
  if (!successor) return;

  const name = isolateName(successor.displayName);
  const sentences = [
    `${successor.email ?? name} will decide who has access, and can archive or delete this session.`,
    successor.isOutside && "They're outside the account.",
    "You'll keep Edit access. Only they can hand it back.",
  ];
  const isConfirmed = await confirmAction({
    title: `Make ${name} the owner?`,
    message: sentences.filter(Boolean).join(" "),
    confirmLabel: "Transfer",
    isDestructive: successor.isOutside,
  });
  if (!isConfirmed) return;
  try {
    await transferSession(client, sessionId, successor.id);
    showToast({ message: `${name} is now the owner` });
  } catch (error) {
    showError(error);
  }
}
