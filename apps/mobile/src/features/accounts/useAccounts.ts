import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Schemas } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient, useMe } from "../../client/hooks/useClient";
import { refreshSessionsOfLostAccount } from "../../client/mutations/accounts";
import { ACCOUNTS_KEY } from "../../client/queryKeys";
import { compareAlphabetically } from "../../lib/text";
import { showToast } from "../../ui/overlays/showToast";
import { sortPeople } from "../people/sortPeople";

export type Account = Schemas["Account"];
export type Member = Schemas["Member"];
export type Team = Schemas["Team"];

const PAGE_SIZE = 200;

function findLostAccount({ queryClient }: Client, accounts: Account[]): Account | undefined {
  const cachedAccounts = queryClient.getQueryData<Account[]>(ACCOUNTS_KEY) ?? [];
  return cachedAccounts.find((cached) => !accounts.some(({ id }) => id === cached.id));
}

export function useAccounts(): UseQueryResult<Account[]> {
  const client = useClient();
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    async queryFn() {
      const accounts = await fetchAllResults((cursor) =>
        client.api.get("/accounts", { query: { cursor } }),
      );
      if (findLostAccount(client, accounts)) await refreshSessionsOfLostAccount(client);
      // Read again: `leaveAccount` or a newer fetch may have removed it meanwhile.
      const lost = findLostAccount(client, accounts);
      if (lost) showToast({ message: `You're no longer a member of ${lost.name}.` });
      return accounts;
    },
    meta: { refetchOn: ["account:update"], isPersisted: true },
  });
}

export function useAccount(accountId: string): Account | undefined {
  return useAccounts().data?.find(({ id }) => id === accountId);
}

export function useCurrentAccount(): Account | undefined {
  return useAccount(useMe().accountId);
}

/** The current user first, then by name. */
export function getMembersQuery({ api, users, userId }: Client, accountId: string) {
  return queryOptions({
    queryKey: [...ACCOUNTS_KEY, accountId, "members"],
    async queryFn() {
      const members = await fetchAllResults((cursor) =>
        api.get("/accounts/{accountId}/members", {
          path: { accountId },
          query: { cursor, limit: PAGE_SIZE },
        }),
      );
      users.mergeUsers(members);
      return sortPeople(members, userId);
    },
    meta: { refetchOn: ["account:update", "user:update"], isPersisted: true },
  });
}

export function useMembers(accountId: string): UseQueryResult<Member[]> {
  return useQuery(getMembersQuery(useClient(), accountId));
}

export function useTeams(accountId: string): UseQueryResult<Team[]> {
  const { api } = useClient();
  return useQuery({
    queryKey: [...ACCOUNTS_KEY, accountId, "teams"],
    async queryFn() {
      const teams = await fetchAllResults((cursor) =>
        api.get("/accounts/{accountId}/teams", {
          path: { accountId },
          query: { cursor, limit: PAGE_SIZE },
        }),
      );
      return teams.sort((a, b) => compareAlphabetically(a.name, b.name));
    },
    meta: { refetchOn: ["account:update"], isPersisted: true },
  });
}
