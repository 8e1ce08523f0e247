import { StyleSheet } from "react-native";

import type { Message } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import { ListRow } from "../../../ui/ListRow";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import { formatPersonName } from "../../people/personOptions";
import { showProfile } from "../../people/showProfile";
import { useNamesakeSuffix } from "../../people/useNamesakeSuffix";
import { UserAvatar } from "../../people/UserAvatar";

function ReactorRow({ userId, message }: { userId: string; message: Message }) {
  const { userId: currentUserId } = useClient();
  const user = useUser(userId);
  const suffix = useNamesakeSuffix(message.sessionId, userId);
  const emojis = message.reactions
    .filter((reaction) => reaction.userIds.includes(userId))
    .map((reaction) => reaction.emoji);
  return (
    <ListRow
      title={user ? formatPersonName(user, currentUserId) + suffix : ""}
      leading={<UserAvatar userId={userId} />}
      onPress={() => showProfile(userId)}
      trailing={
        <Text variant="title" weight="regular" align="right" style={styles.emojis}>
          {emojis.join(" ")}
        </Text>
      }
    />
  );
}

/** Lists who reacted to `message`, and with what. */
export function showReactors(message: Message) {
  const userIds = [...new Set(message.reactions.flatMap((reaction) => reaction.userIds))];
  void presentOverlay({ label: "Reactions" }, () => (
    <SheetBody title="Reactions">
      {userIds.map((userId) => (
        <ReactorRow key={userId} userId={userId} message={message} />
      ))}
    </SheetBody>
  ));
}

const styles = StyleSheet.create({ emojis: { maxWidth: "40%" } });
