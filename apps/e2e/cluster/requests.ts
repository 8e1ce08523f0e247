import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

import { createAuthHeaders } from "../../mobile/src/api/http";
import { createMembers } from "./clients";

/** Far above any expected latency, so that only a blocked request reaches it. */
const REQUEST_TIMEOUT_MS = 90_000;
const READ_INTERVAL_MS = 100;

export function sendRequest(user, method, path, body?) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(user.serverUrl + path, {
    method,
    headers: {
      ...createAuthHeaders(user.token),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Returns the status. The server trusts X-Forwarded-For from loopback, as from a proxy. */
export async function postAnonymously(url, body, clientAddress = "192.0.2.1") {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", "X-Forwarded-For": clientAddress },
    body: JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

/** Returns the response's body. Rejects unless its status is 2xx. */
export async function fetchJson(user, method, path, body?) {
  const response = await sendRequest(user, method, path, body);
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
  return response.json();
}

export function createUploadBody(content) {
  const body = new FormData();
  body.set("file", new File([content], "upload"));
  return body;
}

/** Returns `count` users of the first worker, each with a session of their own. */
export async function createSessionOwners(cluster, count) {
  const members = await createMembers(cluster, count);
  return Promise.all(
    members.map(async ({ token, user }) => {
      const owner = { token, userId: user.id, serverUrl: cluster.workers[0].url };
      const session = await fetchJson(owner, "POST", "/sessions", { name: "Launch", type: "full" });
      return { ...owner, sessionId: session.id };
    }),
  );
}

export function uploadFile(owner, content) {
  return fetchJson(owner, "POST", `/sessions/${owner.sessionId}/files`, createUploadBody(content));
}

/** Uploads a picture, of which the server makes a thumbnail. */
export async function uploadPhoto(user, sessionId) {
  const image = await readFile(new URL("../../mobile/assets/icon.png", import.meta.url));
  const body = new FormData();
  body.set("file", new File([image], "icon.png", { type: "image/png" }));
  return fetchJson(user, "POST", `/sessions/${sessionId}/files`, body);
}

/** Runs `action` while `reader` keeps reading. Rejects if one of those reads fails. */
export async function runWhileReading(reader, action) {
  let isRunning = true;
  async function readRepeatedly() {
    while (isRunning) {
      await fetchJson(reader, "GET", "/sessions");
      await sleep(READ_INTERVAL_MS);
    }
  }
  const actionResult = action().finally(() => (isRunning = false));
  return (await Promise.all([actionResult, readRepeatedly()]))[0];
}
