import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { INVITATIONS_KEY } from "../../client/queryKeys";

export type Invitation = Schemas["Invitation"];
export type InvitationTarget = { accountId: string } | { sessionId: string };

const PAGE_SIZE = 200;

/** The unaccepted invitations, newest first. Only for an admin or the session's owner. */
export function useSentInvitations(target: InvitationTarget): UseQueryResult<Invitation[]> {
  const { api } = useClient();

  function fetchPage(cursor: string | undefined) {
    const query = { cursor, limit: PAGE_SIZE };
    return "accountId" in target
      ? api.get("/accounts/{accountId}/invitations", { path: target, query })
      : api.get("/sessions/{sessionId}/invitations", { path: target, query });
  }

  return useQuery({
    queryKey: [...INVITATIONS_KEY, "sent", target],
    queryFn: async () => (await fetchAllResults(fetchPage)).reverse(),
    // `account:update` also covers a deleted team, and the user becoming an admin again.
    meta: { refetchOn: ["invitation:update", "account:update"] },
  });
}
