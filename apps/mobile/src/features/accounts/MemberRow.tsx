import type { ReactNode } from "react";

import { useClient } from "../../client/hooks/useClient";
import { ListRow } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { formatPersonName } from "../people/personOptions";
import { showProfile } from "../people/showProfile";
import { UserAvatar } from "../people/UserAvatar";
import type { Member } from "./useAccounts";

export function MemberRow({ member, control }: { member: Member; control?: ReactNode }) {
  const { userId } = useClient();
  return (
    <ListRow
      title={formatPersonName(member, userId)}
      subtitle={member.email}
      leading={<UserAvatar userId={member.id} size={40} />}
      onPress={() => showProfile(member.id)}
      accessory={member.role === "admin" && <Tag label="Admin" tone="accent" />}
      trailingControl={control}
    />
  );
}
