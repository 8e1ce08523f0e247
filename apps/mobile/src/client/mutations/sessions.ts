import type { Schemas, Session } from "../../api/types";
import type { Client } from "../createClient";
import { getFieldChanges } from "./fieldChanges";

export type SessionChanges = Schemas["PatchedSessionEditRequest"];

export interface SessionFields extends Pick<Session, "name" | "type" | "description"> {
  labelIds: string[];
}

export function toSessionFields({ name, type, description, labels }: Session): SessionFields {
  return { name, type, description, labelIds: labels.map(({ id }) => id) };
}

/** The order of `labelIds` is ignored. */
export function getSessionChanges(base: SessionFields, fields: SessionFields): SessionChanges {
  const { labelIds, ...scalarFields } = fields;
  const hasSameLabels =
    labelIds.length === base.labelIds.length && labelIds.every((id) => base.labelIds.includes(id));
  return {
    ...getFieldChanges(base, scalarFields, [["name"], ["description"]]),
    ...(!hasSameLabels && { labelIds }),
  };
}

export async function createSession(
  { api, sessions }: Client,
  body: SessionFields & Pick<Schemas["SessionCreateRequest"], "id" | "grants">,
): Promise<Session> {
  const session = await api.post("/sessions", { body });
  sessions.mergeSession(session);
  return session;
}

/** The user's private session for tasks, which the server creates on the first call. */
export async function ensureTaskSession({ api, sessions }: Client): Promise<Session> {
  const session = await api.post("/me/task-session");
  sessions.mergeSession(session);
  return session;
}

export async function duplicateSession(
  { api, sessions }: Client,
  sessionId: string,
  body: Schemas["SessionDuplicateRequest"] & { id: string },
): Promise<void> {
  const path = { sessionId };
  sessions.mergeSession(await api.post("/sessions/{sessionId}/duplicate", { path, body }));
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

export async function updateSessionPreferences(
  { api, sessions }: Client,
  sessionId: string,
  body: Schemas["PatchedPreferencesUpdateRequest"],
): Promise<void> {
  const path = { sessionId };
  sessions.mergePreferences(await api.patch("/sessions/{sessionId}/preferences", { path, body }));
}

export async function deleteSession({ api, sessions }: Client, sessionId: string): Promise<void> {
  await api.delete("/sessions/{sessionId}", { path: { sessionId } });
  sessions.removeSession(sessionId, "deleted");
}
