import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { previewAccount } from "../../client/mutations/accounts";
import { INVITATIONS_KEY } from "../../client/queryKeys";

export type ReceivedInvitation = Schemas["ReceivedInvitation"];

/** The invitations that the user can accept. */
export function useReceivedInvitations(): UseQueryResult<ReceivedInvitation[]> {
  const { api } = useClient();
  return useQuery({
    queryKey: [...INVITATIONS_KEY, "received"],
    queryFn: () => fetchAllResults((cursor) => api.get("/me/invitations", { query: { cursor } })),
    meta: { refetchOn: ["invitation:update"] },
  });
}

export function useInvitation(invitationId: string): UseQueryResult<ReceivedInvitation> {
  const { api } = useClient();
  return useQuery({
    queryKey: [...INVITATIONS_KEY, "received", invitationId],
    queryFn: () => api.get("/invitations/{invitationId}", { path: { invitationId } }),
    gcTime: 0,
    meta: { refetchOn: ["invitation:update"] },
  });
}

export function useAccountPreview(inviteCode: string): UseQueryResult<Schemas["AccountPreview"]> {
  const client = useClient();
  return useQuery({
    queryKey: ["accountPreview", inviteCode],
    queryFn: () => previewAccount(client, inviteCode),
    gcTime: 0,
  });
}
