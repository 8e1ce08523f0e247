import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import UserPlus from "lucide-react-native/icons/user-plus";

import { usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { EmptyState } from "../../../ui/EmptyState";

export function EmptyChat({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const { canComment, canManage } = usePermissions(sessionId);
  const isSoleMember = useSessionValue(sessionId, (session) => session?.peopleCount === 1);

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
