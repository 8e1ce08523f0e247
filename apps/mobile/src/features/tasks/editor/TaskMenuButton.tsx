import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import MessageSquare from "lucide-react-native/icons/message-square";
import Trash from "lucide-react-native/icons/trash";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { IconButton } from "../../../ui/IconButton";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { showToast } from "../../../ui/overlays/showToast";
import { copyLink } from "../../common/sessionLinks";
import { showError } from "../../common/showError";

interface TaskMenuButtonProps {
  task: Task;
  canEdit: boolean;
  onDeleted: () => void;
}

export function TaskMenuButton({ task, canEdit, onDeleted }: TaskMenuButtonProps) {
  const navigation = useNavigation();
  const { api, content, serverUrl } = useClient();
  const { id, sessionId, messageId } = task;

  async function deleteTask() {
    const isConfirmed = await confirmAction({
      title: "Delete this task?",
      message: `“${task.title}” will be deleted for everyone. Its discussion stays in the chat.`,
      confirmLabel: "Delete task",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      const deletion = await api.delete("/tasks/{taskId}", { path: { taskId: id } });
      onDeleted();
      content.removeItem(deletion);
      showToast({ message: "Task deleted" });
    } catch (error) {
      showError(error);
    }
  }

  function showMenu() {
    void showActionSheet({
      actions: [
        {
          label: "Show in chat",
          icon: MessageSquare,
          onPress: () =>
            navigation.navigate("Session", { sessionId, view: "chat", messageId }, { pop: true }),
        },
        {
          label: "Copy link",
          icon: Link,
          onPress: () => void copyLink(serverUrl, { sessionId, item: { kind: "task", id } }),
        },
        canEdit && {
          label: "Delete task",
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteTask(),
        },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label="Task actions" onPress={showMenu} />;
}
