import type { User } from "../../api/types";
import { compareAlphabetically } from "../../lib/text";

/** Returns a copy of `people` with the current user first, then by name. */
export function sortPeople<Person extends User>(
  people: readonly Person[],
  currentUserId: string,
): Person[] {
  return [...people].sort(
    (a, b) =>
      Number(b.id === currentUserId) - Number(a.id === currentUserId) ||
      compareAlphabetically(a.displayName, b.displayName),
  );
}
