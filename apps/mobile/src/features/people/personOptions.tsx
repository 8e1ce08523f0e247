import type { User } from "../../api/types";
import type { Option } from "../../ui/overlays/OptionList";
import { describeIdentity, findNamesakeIds, type IdentifiedUser } from "./identity";
import { sortPeople } from "./sortPeople";
import { UserAvatar } from "./UserAvatar";

export function formatPersonName(user: User, currentUserId: string): string {
  return user.id === currentUserId ? `${user.displayName} (you)` : user.displayName;
}

/** Picker options for `users`: the current user first, then by name. */
export function toPersonOptions(users: IdentifiedUser[], currentUserId: string): Option<string>[] {
  const namesakeIds = findNamesakeIds(users);
  return sortPeople(users, currentUserId).map((user) => ({
    value: user.id,
    label: formatPersonName(user, currentUserId),
    description: describeIdentity(user, namesakeIds),
    leading: <UserAvatar userId={user.id} size={28} />,
  }));
}
