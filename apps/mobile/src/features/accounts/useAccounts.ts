import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllResults } from "../../api/http";
import type { Schemas } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient, useMe } from "../../client/hooks/useClient";
import { ACCOUNTS_KEY } from "../../client/queryKeys";
import { compareAlphabetically } from "../../lib/text";
import { showToast } from "../../ui/overlays/showToast";

export type Account = Schemas["Account"];
export type Member = Schemas["Member"];
export type Team = Schemas["Team"];

const PAGE_SIZE = 200;

function announceRemoval(previous: Account[], current: Account[]) {
  const lost = previous.find((account) => !current.some(({ id }) => id === account.id));
  if (lost) showToast({ message: `You're no longer a member of ${lost.name}.` });
}

export function useAccounts(): UseQueryResult<Account[]> {
  const { api, queryClient } = useClient();
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    async queryFn() {
      const accounts = await fetchAllResults((cursor) =>
        api.get("/accounts", { query: { cursor } }),
      );
      announceRemoval(queryClient.getQueryData<Account[]>(ACCOUNTS_KEY) ?? [], accounts);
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
      return members.sort(
        (a, b) =>
          Number(b.id === userId) - Number(a.id === userId) ||
          compareAlphabetically(a.displayName, b.displayName),
      );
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
