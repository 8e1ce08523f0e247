import type { StaticScreenProps } from "@react-navigation/native";

import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { leaveSession, type HandoverChoices } from "../../../client/mutations/departures";
import { isolateName } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { HandoverView } from "./HandoverView";

export const LEAVE_SESSION_MESSAGE =
  "You'll lose access until the owner lets you back in. Your messages stay.";

/** For a user with open tasks or approvals. SessionGate closes it once their access has ended. */
export function LeaveSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const client = useClient();
  const name = isolateName(useSessionValue(sessionId, (session) => session?.name ?? ""));

  async function leaveWithHandover(choices: HandoverChoices) {
    await leaveSession(client, sessionId, choices);
    showToast({ message: `You left “${name}”` });
  }

  return (
    <HandoverView
      title={`Leave “${name}”`}
      departure={{ kind: "session", sessionId }}
      introduction={LEAVE_SESSION_MESSAGE}
      confirmLabel="Leave session"
      onConfirm={leaveWithHandover}
    />
  );
}
