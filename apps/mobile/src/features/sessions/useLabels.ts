import { useQuery } from "@tanstack/react-query";

import type { Label } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { getLabelsKey } from "../../client/queryKeys";

export function useLabels(accountId: string) {
  const { api } = useClient();
  return useQuery({
    queryKey: getLabelsKey(accountId),
    async queryFn(): Promise<Label[]> {
      const page = await api.get("/accounts/{accountId}/labels", { path: { accountId } });
      return page.results;
    },
    meta: { refetchOn: ["account:update"], isPersisted: true },
  });
}
