import BellOff from "lucide-react-native/icons/bell-off";
import { View } from "react-native";

import type { Session } from "../../api/types";
import { CountBadge } from "../../ui/CountBadge";
import { Icon } from "../../ui/Icon";

/** The unread count, with "@" when it includes a mention. A muted session has a mark instead. */
export function SessionBadge({ session }: { session: Session }) {
  if (session.notify === "none") {
    return (
      <View accessible role="img" aria-label="Muted">
        <Icon icon={BellOff} size={16} color="muted" />
      </View>
    );
  }
  const mentionCount = session.unreadMentionSequences.length;
  return mentionCount > 0 ? (
    <CountBadge
      count={Math.max(session.unreadCount, mentionCount)}
      prefix="@ "
      description="unread, mentioning you"
    />
  ) : (
    <CountBadge count={session.unreadCount} />
  );
}
