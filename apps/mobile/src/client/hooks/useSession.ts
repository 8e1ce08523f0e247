import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Person, Session } from "../../api/types";
import type { Client } from "../createClient";
import { getPeopleKey } from "../queryKeys";
import { useClient, useIsOffline } from "./useClient";

export interface Permissions {
  /** Send messages, react and toggle checklist items. */
  canComment: boolean;
  /** Create and change tasks, events, checklists and files. */
  canEdit: boolean;
  /** Rename, share and change the status. */
  canManage: boolean;
  /** True for an archived session too, unlike the others. */
  isOwner: boolean;
}

/** Decides which controls to show. The server enforces the same levels. */
export function getPermissions(session: Session | undefined): Permissions {
  const level = session?.archived === false ? session.level : "read";
  return {
    canComment: level !== "read",
    canEdit: level === "edit" || level === "owner",
    canManage: level === "owner",
    isOwner: session?.level === "owner",
  };
}

/** Selects from a session, and renders again only when the selection changes (shallowly). */
export function useSessionValue<Value>(
  sessionId: string,
  select: (session: Session | undefined) => Value,
): Value {
  return useStore(
    useClient().sessions.store,
    useShallow(({ sessions }) => select(sessions[sessionId])),
  );
}

/** The whole session, which changes with every message. Prefer useSessionValue in large views. */
export function useSession(sessionId: string): Session | undefined {
  return useSessionValue(sessionId, (session) => session);
}

/** The other user of a direct session, and null for any other session. */
export function useDirectUserId(sessionId: string): string | null {
  return useSessionValue(sessionId, (session) => session?.directUserId ?? null);
}

/** Edit allows deleting any item, except the other user's in a direct session. */
export function useCanDeleteItem(sessionId: string): (creatorId: string) => boolean {
  const { canEdit } = usePermissions(sessionId);
  const directUserId = useDirectUserId(sessionId);
  return (creatorId) => canEdit && creatorId !== directUserId;
}

export function usePermissions(sessionId: string): Permissions {
  return useSessionValue(sessionId, getPermissions);
}

/** Whether items can be changed now: the user has Edit, and the phone is online. */
export function useIsEditable(sessionId: string): boolean {
  const { canEdit } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  return canEdit && !isOffline;
}

export function getPeopleQuery({ api, users }: Client, sessionId: string) {
  return queryOptions({
    queryKey: getPeopleKey(sessionId),
    async queryFn() {
      const page = await api.get("/sessions/{sessionId}/people", { path: { sessionId } });
      users.mergeUsers(page.results);
      return page.results;
    },
    // Account memberships decide which addresses it holds.
    meta: { refetchOn: ["session:update", "user:update", "account:update"], isPersisted: true },
  });
}

/** Everyone with access to the session, with their levels. */
export function usePeople(sessionId: string): UseQueryResult<Person[]> {
  return useQuery(getPeopleQuery(useClient(), sessionId));
}
