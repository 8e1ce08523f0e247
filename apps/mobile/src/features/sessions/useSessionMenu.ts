import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import History from "lucide-react-native/icons/history";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { getPermissions } from "../../client/hooks/useSession";
import { showActionSheet, type SheetAction } from "../../ui/overlays/showActionSheet";
import { copyLink } from "../items/sessionLinks";
import { confirmDeleteSession, convertSession, setSessionArchived } from "./sessionActions";
import { SESSION_TYPES } from "./sessionFields";

/** Returns a function that shows the session's actions, after the caller's `leadingActions`. */
export function useSessionMenu(sessionId: string) {
  const client = useClient();
  const navigation = useNavigation();
  const isDisabled = useIsOffline();

  return function showMenu(leadingActions: (SheetAction | false)[]) {
    const session = client.sessions.getSession(sessionId);
    if (!session) return;
    const { canEdit, canManage, isOwner } = getPermissions(session);
    const isDirect = session.directUserId !== null;
    const otherType = session.type === "chat" ? "full" : "chat";
    const hasTasks = session.taskCount > 0;

    void showActionSheet({
      title: session.name,
      actions: [
        ...leadingActions,
        canManage && {
          label: "Edit session",
          icon: Pencil,
          isDisabled,
          onPress: () => navigation.navigate("SessionEditor", { sessionId }),
        },
        !isDirect && {
          label: "Copy link",
          icon: Link,
          onPress: () => void copyLink(client.serverUrl, { sessionId }),
        },
        (isOwner || session.level === "edit") && {
          label: "Trash",
          description: "Restore deleted items",
          icon: History,
          onPress: () => navigation.navigate("Trash", { sessionId }),
        },
        !canEdit &&
          !isDirect &&
          !session.archived && {
            label: "Ask for more access",
            icon: KeyRound,
            isDisabled,
            onPress: () => navigation.navigate("RequestAccess", { sessionId }),
          },
        canManage && {
          label: `Convert to ${SESSION_TYPES[otherType].label} session`,
          description: hasTasks ? "Delete its tasks and events first" : undefined,
          icon: ArrowLeftRight,
          isDisabled: isDisabled || hasTasks,
          onPress: () => void convertSession(client, sessionId, otherType),
        },
        isOwner && {
          label: session.archived ? "Unarchive" : "Archive",
          icon: session.archived ? ArchiveRestore : Archive,
          isDisabled,
          onPress: () => void setSessionArchived(client, sessionId, !session.archived),
        },
        isOwner && {
          label: "Delete session",
          icon: Trash,
          isDestructive: true,
          isDisabled,
          onPress: () => void confirmDeleteSession(client, session),
        },
      ],
    });
  };
}
