import { useQuery } from "@tanstack/react-query";

import { fetchAllPages } from "../../api/http";
import type { Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { getOwnRequestKey, PENDING_REQUESTS_KEY } from "../../client/queryKeys";

export type AccessRequest = Schemas["AccessRequest"];
export type PendingRequest = Schemas["PendingAccessRequest"];

/** The requests that the user can decide, across their sessions, newest first. */
export function usePendingRequests() {
  const { api, sessions, userId, users } = useClient();
  return useQuery({
    queryKey: PENDING_REQUESTS_KEY,
    async queryFn(): Promise<PendingRequest[]> {
      const pages = await fetchAllPages((cursor) =>
        api.get("/access-requests", { query: { cursor } }),
      );
      users.mergeUsers(pages.flatMap((page) => page.users));
      return pages.flatMap((page) => page.results);
    },
    // Archiving, a new owner and a requester's joining the account also change the list.
    meta: {
      refetchOn: ["access-request:update", "account:update"],
      refetchIf: {
        "session:update": ({ sessionId, ownerId }) =>
          ownerId === userId || sessions.getSession(sessionId)?.ownerId === userId,
      },
      isPersisted: true,
    },
  });
}

/** The user's latest request for a session, or null if they have made none. */
export function useOwnRequest(sessionId: string) {
  const { api, sessions } = useClient();
  return useQuery({
    queryKey: getOwnRequestKey(sessionId),
    async queryFn(): Promise<AccessRequest | null> {
      const { request } = await api.get("/sessions/{sessionId}/access-requests/mine", {
        path: { sessionId },
      });
      // The session's `level` is refreshed first, or the form would be rendered again briefly.
      if (request?.state === "approved") await sessions.refreshSession(sessionId);
      return request;
    },
    gcTime: 0,
    meta: { refetchOn: ["access-request:update"] },
  });
}
