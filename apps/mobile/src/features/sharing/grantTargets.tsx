import Building from "lucide-react-native/icons/building";
import UsersRound from "lucide-react-native/icons/users-round";

import { pluralize } from "../../lib/text";
import { IconTile } from "../../ui/IconTile";
import type { Option } from "../../ui/overlays/OptionList";
import { UserAvatar } from "../people/UserAvatar";
import type { GrantTarget } from "./useGrants";

/** The subtitle of a team or an account, or the address of a user. */
export function describeTarget({
  targetType,
  memberCount,
  email,
}: GrantTarget): string | undefined {
  if (targetType === "account") return "Everyone in the account";
  return targetType === "team"
    ? `Team · ${pluralize(memberCount, "person", "people")}`
    : (email ?? undefined);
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

export function toTargetOptions(targets: GrantTarget[]): Option<string>[] {
  return targets.map((target) => ({
    value: target.targetId,
    label: target.name,
    description: describeTarget(target),
    leading: <TargetAvatar target={target} />,
  }));
}
