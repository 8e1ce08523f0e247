import type { User } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { getPeopleQuery } from "../../../client/hooks/useSession";
import type { TaskImport } from "../../../client/mutations/imports";
import { getMembersQuery } from "../../accounts/useAccounts";

/** The users that a name in the file can be mapped to. */
export function loadCandidates(client: Client, preview: TaskImport): Promise<User[]> {
  const { queryClient, me } = client;
  return preview.sessionId
    ? queryClient.fetchQuery(getPeopleQuery(client, preview.sessionId))
    : queryClient.fetchQuery(getMembersQuery(client, preview.accountId ?? me.getState().accountId));
}
