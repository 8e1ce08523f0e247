import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { QueryObserver } from "@tanstack/react-query";

import { fetchAllPages } from "../../mobile/src/api/http";
import { createClient } from "../../mobile/src/client/createClient";
import { getSessionKey } from "../../mobile/src/client/queries";
import { createMemoryStorage } from "../../mobile/test/createMemoryStorage";
import { createMemoryUploadFiles } from "../../mobile/test/createMemoryUploadFiles";

const WAIT_TIMEOUT_MS = 300_000;

/** Prints the credentials of MEMBER_COUNT new members of one account. */
const CREATE_MEMBERS_SCRIPT = `
import json, os, uuid
from threadwork.accounts.models import AccountMember
from threadwork.accounts.sign_in import issue_token
results = [issue_token(email=f"{uuid.uuid4()}@example.com") for _ in range(int(os.environ["MEMBER_COUNT"]))]
for result in results[1:]:
    AccountMember.objects.create(account_id=results[0].user.current_account_id, user=result.user, role="member")
print(json.dumps([{"token": result.token, "user": {"id": str(result.user.id)}} for result in results]))
`;

export async function waitUntil(description, isDone) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${description}`);
    await sleep(50);
  }
}

export async function fetchMessages(client, sessionId) {
  const pages = await fetchAllPages((cursor) =>
    client.api.get("/sessions/{sessionId}/messages", {
      path: { sessionId },
      query: { cursor, limit: 200 },
    }),
  );
  return pages.flatMap((page) => page.results).reverse();
}

export function listCachedMessages(client, sessionId) {
  const messages = Object.values(client.content.getContent(sessionId)?.items.message ?? {});
  return messages.sort((a, b) => a.sequence - b.sequence);
}

export function sendMessage(client, sessionId, body) {
  client.outbox.enqueueMessage({ id: randomUUID(), sessionId, body, mentions: [] });
}

export function countUnsentMessages(client) {
  return client.outbox.store.getState().entries.length;
}

/** Loads the whole chat and keeps its query active, as an open screen does. */
async function openChat(client, sessionId) {
  await client.sessions.refreshSession(sessionId);
  const observer = new QueryObserver(client.queryClient, {
    queryKey: getSessionKey(sessionId, "messages"),
    queryFn: () =>
      client.content.loadItems(sessionId, async () => ({
        messages: await fetchMessages(client, sessionId),
      })),
  });
  observer.subscribe(() => {});
  await observer.refetch();
}

async function startClient(credentials) {
  const client = createClient({
    credentials,
    storage: createMemoryStorage(),
    uploadFiles: createMemoryUploadFiles(),
    onUnauthorized: () => client.dispose(),
  });
  await client.restoreState();
  client.startSync();
  await waitUntil("the client connects", () => client.socket.connected);
  return client;
}

/** Returns the `{token, user: {id}}` of `count` new members of one account. */
export async function createMembers(cluster, count) {
  return JSON.parse(
    await cluster.runScript(CREATE_MEMBERS_SCRIPT, { MEMBER_COUNT: String(count) }),
  );
}

/**
 * Starts `count` of the app's clients, assigned to the workers round-robin, with one session open.
 * The first owns it, and `grants[i]` gives client `i + 1` its access.
 */
export async function joinSession(cluster, count) {
  const { workers } = cluster;
  const clients = await Promise.all(
    (await createMembers(cluster, count)).map((credentials, index) =>
      startClient({ ...credentials, serverUrl: workers[index % workers.length].url }),
    ),
  );
  await waitUntil(
    "every worker subscribes",
    async () => (await cluster.countSubscribers()) >= workers.length,
  );

  const [owner, ...members] = clients;
  const session = await owner.api.post("/sessions", { body: { name: "Launch", type: "full" } });
  const sessionId = session.id;
  const grants = await Promise.all(
    members.map(({ userId }) =>
      owner.api.post("/sessions/{sessionId}/grants", {
        path: { sessionId },
        body: { targetType: "user", targetId: userId, level: "edit" },
      }),
    ),
  );
  await Promise.all(clients.map((client) => openChat(client, sessionId)));
  return { clients, sessionId, grants, stop: () => clients.forEach((client) => client.dispose()) };
}
