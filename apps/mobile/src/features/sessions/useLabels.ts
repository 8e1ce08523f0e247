import { useQuery } from "@tanstack/react-query";

import type { Label } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";

function getLabelsKey(accountId: string): unknown[] {
  return ["labels", accountId];
}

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

export function refetchLabels({ queryClient }: Client, accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getLabelsKey(accountId) });
}
