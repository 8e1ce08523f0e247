import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import UserPlus from "lucide-react-native/icons/user-plus";

import { useDirectUserId, usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { isolateName } from "../../../lib/text";
import { EmptyState } from "../../../ui/EmptyState";

export function EmptyChat({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const { canComment, canManage } = usePermissions(sessionId);
  const isSoleMember = useSessionValue(sessionId, (session) => session?.peopleCount === 1);
  const isDirect = useDirectUserId(sessionId) !== null;
  const name = useSessionValue(sessionId, (session) => session?.name ?? "");

  if (isDirect) {
    return (
      <EmptyState
        icon={Lock}
        title="Just the two of you"
        message={`Only you and ${isolateName(name)} can read this conversation.`}
      />
    );
  }
  if (canManage && isSoleMember) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No messages yet"
        message="Only you can see this session. Write a note below, or bring others in."
        action={{
          label: "Add people",
          icon: UserPlus,
          onPress: () => navigation.navigate("Sharing", { sessionId }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={MessagesSquare}
      title="No messages yet"
      message={
        canComment
          ? "Start the conversation below. Type @ to mention someone."
          : "Messages will appear here."
      }
    />
  );
}
