import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildMe, buildMessage, buildSession, buildTask, buildUser } from "./factories";

const RELEASES_DIRECTORY = path.join(__dirname, "../../../releases");

export const RELEASE_NAMES = readdirSync(RELEASES_DIRECTORY).filter((name) => /^v\d+$/.test(name));

/**
 * Reads what the release `name` stored on a phone, and the rows that its server held then. The
 * rows pass through the factories, which add the fields that today's server would.
 */
export function readRelease(name) {
  const readText = (fileName) =>
    readFileSync(path.join(RELEASES_DIRECTORY, name, fileName), "utf8");
  const responses = readText("responses.jsonl").trim().split("\n").map(parseJson);
  const getBody = (requestPath) =>
    responses.find((response) => response.user === "ann" && response.path === requestPath).body;
  const sessions = getBody("/sessions").results.map(buildSession);
  const listRows = (listName) =>
    sessions.flatMap(({ id }) => getBody(`/sessions/${id}/${listName}`).results);

  return {
    phoneStorage: parseJson(readText("phone-storage.json")),
    me: buildMe(getBody("/me")),
    users: getBody("/sessions").users.map(buildUser),
    people: listRows("people").map(buildUser),
    sessions,
    messages: listRows("messages").map(buildMessage),
    tasks: listRows("tasks").map(buildTask),
    folders: listRows("folders"),
  };
}

function parseJson(text) {
  return JSON.parse(text);
}
