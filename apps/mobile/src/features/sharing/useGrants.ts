import { useQuery } from "@tanstack/react-query";

import type { Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { getGrantsKey } from "../../client/queryKeys";

export type Grant = Schemas["Grant"];
export type GrantTarget = Schemas["GrantTarget"];

export interface Sharing {
  grants: Grant[];
  /** The session's account with its teams and other members, whether granted or not. */
  targets: GrantTarget[];
}

/** For the session's owner only. */
export function useGrants(sessionId: string) {
  const { api } = useClient();
  return useQuery({
    queryKey: getGrantsKey(sessionId),
    async queryFn(): Promise<Sharing> {
      const path = { sessionId };
      const [grants, targets] = await Promise.all([
        api.get("/sessions/{sessionId}/grants", { path }),
        api.get("/sessions/{sessionId}/grant-targets", { path }),
      ]);
      return { grants: grants.results, targets: targets.results };
    },
    meta: { refetchOn: ["session:update", "account:update", "user:update"], isPersisted: true },
  });
}
