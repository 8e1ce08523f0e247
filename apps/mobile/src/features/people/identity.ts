import type { User } from "../../api/types";
import { foldText } from "../../lib/text";

/** A user, with what the viewer may know beyond their name. */
export interface IdentifiedUser extends User {
  email?: string | null;
  isOutside?: boolean;
}

export const OUTSIDE_LABEL = "Outside the account";

/** Ignores case, accents, spacing, punctuation and invisible characters. */
function getNameKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, "");
}

/** The ids of those of `users` whose name looks like that of another. */
export function findNamesakeIds(users: readonly User[]): Set<string> {
  const firstIdsByKey = new Map<string, string>();
  const namesakeIds = new Set<string>();
  for (const { id, displayName } of users) {
    const key = getNameKey(displayName);
    const firstId = firstIdsByKey.get(key);
    if (firstId === undefined) firstIdsByKey.set(key, id);
    else namesakeIds.add(firstId).add(id);
  }
  return namesakeIds;
}

/** The line under a name: the address of a namesake, and the mark of an outsider. */
export function describeIdentity(
  { id, email, isOutside }: IdentifiedUser,
  namesakeIds: ReadonlySet<string>,
): string | undefined {
  // The mark is first, so that a long address cannot push it out of a truncated line.
  const details = [isOutside && OUTSIDE_LABEL, namesakeIds.has(id) && email];
  return details.filter(Boolean).join(" · ") || undefined;
}

/** For a place with one line: what tells `user` from a namesake, to append to their name. */
export function formatNamesakeSuffix(
  user: IdentifiedUser,
  namesakeIds: ReadonlySet<string>,
): string {
  const detail = namesakeIds.has(user.id) && (user.email ?? (user.isOutside && OUTSIDE_LABEL));
  return detail ? ` · ${detail}` : "";
}
