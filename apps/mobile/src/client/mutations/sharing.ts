/** Changes to grants refetch after a rejection too, which suggests that the cache is stale. */
import { hasStatus } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { getGrantsKey, getOwnRequestKey, getPeopleKey, PENDING_REQUESTS_KEY } from "../queryKeys";

type AccessRequest = Schemas["AccessRequest"];
type Grant = Schemas["Grant"];
export type InitialGrant = Schemas["InitialGrantRequest"];

async function refetchAccess({ queryClient }: Client, sessionId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getGrantsKey(sessionId) }),
    queryClient.invalidateQueries({ queryKey: getPeopleKey(sessionId) }),
  ]);
}

/** Grants `level` to each of `targets` in order, and stops at the first rejection. */
export async function createGrants(
  client: Client,
  sessionId: string,
  { targets, level }: { targets: Pick<Grant, "targetType" | "targetId">[]; level: Grant["level"] },
): Promise<void> {
  try {
    for (const { targetType, targetId } of targets) {
      const body = { targetType, targetId, level };
      await client.api.post("/sessions/{sessionId}/grants", { path: { sessionId }, body });
    }
  } finally {
    await refetchAccess(client, sessionId);
  }
}

/** Makes `grants` the session's only grants. It removes the others first. */
export async function replaceGrants(client: Client, sessionId: string, grants: InitialGrant[]) {
  const path = { sessionId };
  const { results: storedGrants } = await client.api.get("/sessions/{sessionId}/grants", { path });
  const includesGrant = (list: InitialGrant[], { targetId, level }: InitialGrant) =>
    list.some((grant) => grant.targetId === targetId && grant.level === level);
  for (const { id } of storedGrants.filter((grant) => !includesGrant(grants, grant))) {
    await client.api.delete("/grants/{grantId}", { path: { grantId: id } });
  }
  for (const body of grants.filter((grant) => !includesGrant(storedGrants, grant))) {
    await client.api.post("/sessions/{sessionId}/grants", { path, body });
  }
}

export async function transferSession(client: Client, sessionId: string, userId: string) {
  try {
    const options = { path: { sessionId }, body: { userId } };
    client.sessions.mergeSession(await client.api.post("/sessions/{sessionId}/transfer", options));
  } catch (error) {
    // After a lost response, the user is no longer the owner when they try again.
    const session = hasStatus(error, 403) && (await client.sessions.refreshSession(sessionId));
    if (!session || session.ownerId !== userId) throw error;
  } finally {
    await client.queryClient.invalidateQueries({ queryKey: getPeopleKey(sessionId) });
  }
}

export async function updateGrant(client: Client, grant: Grant, level: Grant["level"]) {
  try {
    await client.api.patch("/grants/{grantId}", { path: { grantId: grant.id }, body: { level } });
  } finally {
    await refetchAccess(client, grant.sessionId);
  }
}

export async function deleteGrant(client: Client, grant: Grant): Promise<void> {
  try {
    await client.api.delete("/grants/{grantId}", { path: { grantId: grant.id } });
  } finally {
    await refetchAccess(client, grant.sessionId);
  }
}

export async function createAccessRequest(
  { api, queryClient }: Client,
  sessionId: string,
  body: Pick<AccessRequest, "id" | "level" | "note">,
): Promise<void> {
  const options = { path: { sessionId }, body };
  const request = await api.post("/sessions/{sessionId}/access-requests", options);
  queryClient.setQueryData(getOwnRequestKey(sessionId), request);
}

/** A request that was decided meanwhile stays, so the result is refetched. */
export async function cancelAccessRequest(
  { api, queryClient }: Client,
  sessionId: string,
): Promise<void> {
  await api.delete("/sessions/{sessionId}/access-requests/mine", { path: { sessionId } });
  await queryClient.invalidateQueries({ queryKey: getOwnRequestKey(sessionId) });
}

export async function decideAccessRequest(
  client: Client,
  { id, sessionId }: AccessRequest,
  body: Required<Schemas["PatchedAccessDecisionRequest"]>,
): Promise<AccessRequest> {
  try {
    const options = { path: { requestId: id }, body };
    return await client.api.patch("/access-requests/{requestId}", options);
  } finally {
    await Promise.all([
      client.queryClient.invalidateQueries({ queryKey: PENDING_REQUESTS_KEY }),
      refetchAccess(client, sessionId),
    ]);
  }
}
