import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Session } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { getPermissions } from "../../client/hooks/useSession";
import type { SessionListState } from "../../client/sessionList";
import { compareAlphabetically } from "../../lib/text";
import type { Option } from "../../ui/overlays/OptionList";
import { SessionAvatar } from "../people/SessionAvatar";

export function canCreateTasks(session: Session | undefined): boolean {
  return session?.type === "full" && getPermissions(session).canEdit;
}

/** The names of the matching sessions by id. */
export function getSessionNames(
  { sessions }: SessionListState,
  isMatch: (session: Session) => boolean,
): Record<string, string> {
  return Object.fromEntries(
    Object.values(sessions)
      .filter(isMatch)
      .map(({ id, name }) => [id, name]),
  );
}

/** A new message does not change the result. */
export function useSessionNames(isMatch: (session: Session) => boolean): Record<string, string> {
  return useStore(
    useClient().sessions.store,
    useShallow((state) => getSessionNames(state, isMatch)),
  );
}

export function toSessionOptions(namesById: Record<string, string>): Option<string>[] {
  return Object.entries(namesById)
    .map(([id, name]) => ({
      value: id,
      label: name,
      leading: <SessionAvatar session={{ id, name, directUserId: null }} size={28} />,
    }))
    .sort((a, b) => compareAlphabetically(a.label, b.label));
}
