import type { Session } from "../../api/types";
import type { Client } from "../createClient";

/** Makes no request for a conversation that the phone already has, so that one opens offline. */
export async function openDirectSession(
  { api, sessions }: Client,
  userId: string,
): Promise<Session> {
  const cached = Object.values(sessions.store.getState().sessions).find(
    ({ directUserId }) => directUserId === userId,
  );
  if (cached) return cached;
  const session = await api.post("/direct-sessions", { body: { userId } });
  sessions.mergeSession(session);
  return session;
}
