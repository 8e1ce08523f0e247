import Building from "lucide-react-native/icons/building";
import UsersRound from "lucide-react-native/icons/users-round";

import { pluralize } from "../../lib/text";
import { IconTile } from "../../ui/IconTile";
import { UserAvatar } from "../people/UserAvatar";
import type { GrantTarget } from "./useGrants";

/** The subtitle of a team or an account. Undefined when `targetType` is "user". */
export function describeTarget({ targetType, memberCount }: GrantTarget): string | undefined {
  if (targetType === "account") return "Everyone in the account";
  return targetType === "team" ? `Team · ${pluralize(memberCount, "person", "people")}` : undefined;
}

export function TargetAvatar({ target }: { target: Pick<GrantTarget, "targetType" | "targetId"> }) {
  if (target.targetType === "user") return <UserAvatar userId={target.targetId} />;
  return (
    <IconTile
      icon={target.targetType === "team" ? UsersRound : Building}
      tone="neutral"
      size={36}
    />
  );
}
