import { useClient } from "../../client/hooks/useClient";
import { getPermissions, useSessionValue } from "../../client/hooks/useSession";
import { convertSession } from "./sessionActions";

/**
 * Returns an action that confirms, converts, and resolves to whether it did. It is undefined
 * unless the user can manage the session and it is a Chat session.
 */
export function useConvertToFull(sessionId: string): (() => Promise<boolean>) | undefined {
  const client = useClient();
  const canConvert = useSessionValue(
    sessionId,
    (session) => session?.type === "chat" && getPermissions(session).canManage,
  );
  return canConvert ? () => convertSession(client, sessionId, "full") : undefined;
}
