import type { Schemas, Session } from "../../api/types";
import { pickChangedFields } from "../../lib/changedFields";
import type { Client } from "../createClient";
import { createOrUpdate } from "./createOrUpdate";

export type SessionChanges = Schemas["PatchedSessionEditRequest"];

export interface SessionFields extends Pick<Session, "name" | "type" | "description"> {
  labelIds: string[];
}

export function toSessionFields({ name, type, description, labels }: Session): SessionFields {
  return { name, type, description, labelIds: labels.map(({ id }) => id) };
}

/** The entries of `fields` that differ from `saved`. The order of `labelIds` is ignored. */
export function getSessionChanges(saved: SessionFields, fields: SessionFields): SessionChanges {
  const { labelIds, ...scalarFields } = fields;
  const hasSameLabels =
    labelIds.length === saved.labelIds.length &&
    labelIds.every((id) => saved.labelIds.includes(id));
  return { ...pickChangedFields(saved, scalarFields), ...(!hasSameLabels && { labelIds }) };
}

export function createSession(
  client: Client,
  body: SessionFields & { id: string },
): Promise<Session> {
  const { id, ...fields } = body;
  return createOrUpdate({
    async create() {
      const session = await client.api.post("/sessions", { body });
      client.sessions.mergeSession(session);
      return session;
    },
    getChanges: (stored) => getSessionChanges(toSessionFields(stored), fields),
    update: (changes) => updateSession(client, id, changes),
  });
}

export async function updateSession(
  { api, sessions }: Client,
  sessionId: string,
  body: SessionChanges,
): Promise<Session> {
  const session = await api.patch("/sessions/{sessionId}", { path: { sessionId }, body });
  sessions.mergeSession(session);
  return session;
}

export async function deleteSession({ api, sessions }: Client, sessionId: string): Promise<void> {
  await api.delete("/sessions/{sessionId}", { path: { sessionId } });
  sessions.removeSession(sessionId, "deleted");
}
