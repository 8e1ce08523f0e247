// Reads every row back through the HTTP API.
import { createHash } from "node:crypto";

import { getRunEnvironment } from "../support/environment";

const START_AT = "1900-01-01T00:00:00Z";
const END_AT = "2999-01-01T00:00:00Z";

const USER_PATHS = ["/me", "/me/device", "/me/tasks", "/accounts", "/notifications"];
const SESSION_LISTS = [
  ...["people", "messages", "pins", "mentions", "tasks", "sections"],
  ...["events", "checklists", "folders", "files", "media"],
];

/** Resolves to the GET responses. One that is not JSON has `contentType` and `sha256`. */
export async function recordResponses(request, { users, sessions, messages, task }) {
  const responses = [];

  async function recordResponse(user, path) {
    const response = await request.get(getRunEnvironment().serverUrl + path, {
      headers: { Authorization: `Bearer ${users[user].token}` },
      failOnStatusCode: true,
    });
    const contentType = response.headers()["content-type"];
    const bytes = await response.body();
    const content = contentType.startsWith("application/json")
      ? { body: JSON.parse(bytes.toString()) }
      : { contentType, sha256: createHash("sha256").update(bytes).digest("hex") };
    responses.push({ user, path, ...content });
    return content.body;
  }

  async function recordSession({ id, ownerId }) {
    await recordResponse("ann", `/sessions/${id}`);
    await recordResponse(ownerId === users.ann.id ? "ann" : "gael", `/sessions/${id}/grants`);
    await recordResponse("ann", `/sessions/${id}/changes?afterRevision=0`);
    const lists = {};
    for (const name of SESSION_LISTS) {
      lists[name] = await recordResponse("ann", `/sessions/${id}/${name}`);
    }
    for (const file of lists.files.results) {
      await recordResponse("ann", `/files/${file.id}`);
      if (file.hasThumbnail) await recordResponse("ann", `/files/${file.id}/thumbnail`);
    }
  }

  for (const user of Object.keys(users)) {
    for (const path of [...USER_PATHS, "/sessions"]) await recordResponse(user, path);
  }
  for (const session of Object.values(sessions)) await recordSession(session);
  for (const user of ["guest", "mei"]) {
    await recordResponse(user, `/sessions/${sessions.launch.id}/access-requests/mine`);
  }
  for (const path of [
    ...["members", "teams", "labels"].map((name) => `/accounts/${users.ann.me.accountId}/${name}`),
    "/access-requests",
    `/users/${users.gael.id}/avatar`,
    `/tasks/${task.id}`,
    `/messages/${task.messageId}/replies`,
    `/messages/${messages.question.id}/replies`,
    `/me/calendar/tasks?dueFrom=${START_AT}&dueTo=${END_AT}`,
    `/me/calendar/events?endsAfter=${START_AT}&startsBefore=${END_AT}`,
    ...["cafe", "launch", "menu", "facade", "素食"].map(
      (q) => `/search?${new URLSearchParams({ q })}`,
    ),
  ]) {
    await recordResponse("ann", path);
  }
  return responses;
}
