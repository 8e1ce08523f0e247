import { useUsers } from "../../client/hooks/useUser";
import { joinWithAnd } from "../../lib/joinWithAnd";
import { getFirstName, isolateName } from "../../lib/text";

const MAX_NAME_COUNT = 3;

/** "Ana", "Ana, Ben and Dana" or "Ana, Ben and 4 others". */
export function useAttendeeNames(userIds: readonly string[]): string {
  const namedCount = userIds.length > MAX_NAME_COUNT ? MAX_NAME_COUNT - 1 : userIds.length;
  const names = useUsers(userIds.slice(0, namedCount)).map((user) =>
    user ? isolateName(getFirstName(user.displayName)) : "…",
  );
  if (userIds.length > namedCount) names.push(`${userIds.length - namedCount} others`);
  return joinWithAnd(names);
}
