import { CommonActions, useNavigation } from "@react-navigation/native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Check from "lucide-react-native/icons/check";

import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import type { Destination } from "../links/appLink";
import { getDestinationRoute } from "../links/linkRoutes";
import { formatHeadline, getEntryDestination, type FeedEntry } from "./feedEntry";
import { useMarkRead } from "./feedQueries";

export function useEntryActions() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  function openDestination(destination: Destination) {
    const { name, params } = getDestinationRoute(destination);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  function openEntry(entry: FeedEntry) {
    // Errors are ignored: the entry stays unread, and the cached item still opens offline.
    if (!entry.read) markRead({ notificationId: entry.id });
    if (!entry.refDeleted || entry.kind === "new_messages")
      return openDestination(getEntryDestination(entry));
    showToast({
      message:
        entry.refKind === "task" || entry.refKind === "event"
          ? `This ${entry.refKind} was deleted`
          : entry.preview,
      action: {
        label: "Open session",
        onPress: () => openDestination({ sessionId: entry.sessionId }),
      },
    });
  }

  function showEntryMenu(entry: FeedEntry) {
    showActionSheet({
      title: formatHeadline(entry),
      actions: [
        !entry.read && {
          label: "Mark as read",
          icon: Check,
          onPress: () => markRead({ notificationId: entry.id }, { onError: showError }),
        },
        {
          label: "Open session",
          description: entry.sessionName || undefined,
          icon: ArrowUpRight,
          onPress: () => openDestination({ sessionId: entry.sessionId }),
        },
      ],
    });
  }

  return { openEntry, showEntryMenu };
}
