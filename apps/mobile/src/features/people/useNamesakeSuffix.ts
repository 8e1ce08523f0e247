import { usePeople } from "../../client/hooks/useSession";
import { findNamesakeIds, formatNamesakeSuffix } from "./identity";

/** What to append to the name of `userId` when someone else in the session has one like it. */
export function useNamesakeSuffix(sessionId: string, userId: string): string {
  const people = usePeople(sessionId).data ?? [];
  const person = people.find(({ id }) => id === userId);
  return person ? formatNamesakeSuffix(person, findNamesakeIds(people)) : "";
}
