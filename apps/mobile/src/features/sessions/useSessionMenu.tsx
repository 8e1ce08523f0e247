import { useNavigation, useRoute } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Copy from "lucide-react-native/icons/copy";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import History from "lucide-react-native/icons/history";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";

import type { Session } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { getPermissions } from "../../client/hooks/useSession";
import { markSessionRead, markSessionUnread } from "../../client/mutations/readState";
import { hasUnread } from "../../client/summary";
import { showActionSheet, type SheetAction } from "../../ui/overlays/showActionSheet";
import { copyLink } from "../items/sessionLinks";
import { confirmTransfer } from "../sharing/handover/confirmTransfer";
import { confirmLeaveSession } from "./confirmLeaveSession";
import { confirmDeleteSession, convertSession, setSessionArchived } from "./sessionActions";
import { SESSION_TYPES } from "./sessionFields";
import { SessionMenuHeader } from "./SessionMenuHeader";
import {
  applyPreferences,
  changePreferences,
  usePendingPreferences,
} from "./useSessionPreferences";

/** Returns a function that shows the session's menu, which includes the caller's `extraActions`. */
export function useSessionMenu(sessionId: string) {
  const client = useClient();
  const navigation = useNavigation();
  const route = useRoute();
  const isDisabled = useIsOffline();
  const pendingPreferences = usePendingPreferences();

  function markUnread() {
    // An open chat would mark its messages read again.
    if (route.name === "Session") navigation.goBack();
    markSessionUnread(client, sessionId);
  }

  function listPersonalActions(session: Session): (SheetAction | false)[] {
    const { pinned } = applyPreferences(session, pendingPreferences);
    return [
      {
        label: pinned ? "Unpin" : "Pin to top",
        icon: pinned ? PinOff : Pin,
        isDisabled,
        onPress: () => changePreferences(client, { sessionId, changes: { pinned: !pinned } }),
      },
      hasUnread(session)
        ? {
            label: "Mark as read",
            icon: MailOpen,
            onPress: () => markSessionRead(client, sessionId),
          }
        : session.lastMessage !== null && {
            label: "Mark as unread",
            icon: Mail,
            onPress: markUnread,
          },
    ];
  }

  return function showMenu(extraActions: (SheetAction | false)[]) {
    const session = client.sessions.getSession(sessionId);
    if (!session) return;
    const { canEdit, canManage, isOwner } = getPermissions(session);
    // Unlike `canEdit`, also true while the session is archived.
    const hasEditLevel = isOwner || session.level === "edit";
    const isDirect = session.directUserId !== null;
    const otherType = session.type === "chat" ? "full" : "chat";
    const hasTasks = session.taskCount > 0;

    showActionSheet({
      label: session.name,
      header: () => <SessionMenuHeader session={session} />,
      actions: [
        ...listPersonalActions(session),
        ...extraActions,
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
        hasEditLevel &&
          !isDirect && {
            label: "Duplicate…",
            icon: Copy,
            isDisabled,
            onPress: () => navigation.navigate("DuplicateSession", { sessionId }),
          },
        canEdit &&
          session.type === "full" && {
            label: "Import tasks…",
            icon: FileUp,
            isDisabled,
            onPress: () => navigation.navigate("Import", { sessionId }),
          },
        {
          label: "Export…",
          icon: FileDown,
          isDisabled,
          onPress: () => navigation.navigate("ExportSession", { sessionId }),
        },
        hasEditLevel && {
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
        !isOwner &&
          !isDirect && {
            label: "Leave session",
            icon: LogOut,
            isDisabled,
            onPress: () =>
              confirmLeaveSession(client, session, () =>
                navigation.navigate("LeaveSession", { sessionId }),
              ),
          },
        isOwner &&
          session.peopleCount > 1 && {
            label: "Transfer ownership",
            icon: UserRoundCheck,
            isDisabled,
            onPress: () => void confirmTransfer(client, sessionId),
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
