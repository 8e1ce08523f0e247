import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { User } from "../../api/types";
import { useClient } from "./useClient";

/** The users with these ids, in the same order. An entry is undefined until it has loaded. */
export function useUsers(userIds: readonly string[]): (User | undefined)[] {
  const { users } = useClient();
  useEffect(() => userIds.forEach(users.requestUser), [users, userIds]);
  return useStore(
    users.store,
    useShallow((usersById) => userIds.map((userId) => usersById[userId])),
  );
}

export function useUser(userId: string | null | undefined): User | undefined {
  return useUsers(userId ? [userId] : [])[0];
}
