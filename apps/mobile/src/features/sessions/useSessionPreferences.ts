import type { Session } from "../../api/types";
import type { Client } from "../../client/createClient";
import { executeInOrder, usePendingVariables } from "../../client/hooks/mutations";
import { useSession } from "../../client/hooks/useSession";
import { updateSessionPreferences } from "../../client/mutations/sessions";
import { showError } from "../../ui/overlays/showError";

const MUTATION_KEY = ["updateSessionPreferences"];

export interface PreferenceChange {
  sessionId: string;
  changes: Partial<Pick<Session, "notify" | "pinned">>;
}

/** The change is pending until the server answers. An error reverts it, and is shown as a toast. */
export function changePreferences(client: Client, change: PreferenceChange): void {
  executeInOrder(client.queryClient, {
    mutationKey: MUTATION_KEY,
    scopeId: `preferences:${change.sessionId}`,
    variables: change,
    mutationFn: () => updateSessionPreferences(client, change.sessionId, change.changes),
  }).catch(showError);
}

/** The pending changes of all sessions, oldest first. */
export function usePendingPreferences(): PreferenceChange[] {
  return usePendingVariables<PreferenceChange>(MUTATION_KEY);
}

export function applyPreferences(session: Session, pendingChanges: PreferenceChange[]): Session {
  return pendingChanges
    .filter(({ sessionId }) => sessionId === session.id)
    .reduce((result, { changes }) => ({ ...result, ...changes }), session);
}

/** The session with its pending preferences applied. */
export function useOptimisticSession(sessionId: string): Session | undefined {
  const session = useSession(sessionId);
  const pendingChanges = usePendingPreferences();
  return session && applyPreferences(session, pendingChanges);
}
