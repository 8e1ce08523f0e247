import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { SIGN_INS_KEY } from "../../client/queryKeys";

export type SignIn = Schemas["ActiveSignIn"];

const PAGE_SIZE = 200;

/** The user's sign-ins, most recently used first. */
export function useSignIns(): UseQueryResult<SignIn[]> {
  const { api } = useClient();
  return useQuery({
    queryKey: SIGN_INS_KEY,
    async queryFn({ signal }) {
      const signIns = await fetchAllResults((cursor) =>
        api.get("/me/sign-ins", { query: { cursor, limit: PAGE_SIZE }, signal }),
      );
      return signIns.sort((a, b) => b.lastUsedAt.localeCompare(a.lastUsedAt));
    },
    // No event announces a sign-in, so each visit loads the list.
    gcTime: 0,
    meta: { changesWithoutEvent: true },
  });
}
