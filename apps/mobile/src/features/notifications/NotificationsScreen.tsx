import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet } from "react-native";

import type { FeedFilter } from "../../client/feed";
import { useIsOffline } from "../../client/hooks/useClient";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { IconButton } from "../../ui/IconButton";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { FeedList } from "./FeedList";
import { useLatestPage, useMarkRead } from "./feedQueries";

const FILTER_OPTIONS: { value: FeedFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "unread", label: "Unread" },
  { value: "mentions", label: "Mentions" },
];

/** The Notifications tab. */
export function NotificationsScreen({
  route,
}: StaticScreenProps<{ filter?: FeedFilter } | undefined>) {
  const filter = route.params?.filter ?? "all";
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const unreadCount = useLatestPage()?.unreadCount ?? 0;
  const markRead = useMarkRead();

  function markAllRead() {
    markRead.mutate("all", { onSuccess: () => playHaptic("success"), onError: showError });
  }

  return (
    <Screen>
      <TabHeader
        title="Notifications"
        actions={
          <>
            <IconButton
              icon={Settings}
              label="Notification settings"
              color="onHeader"
              onPress={() => navigation.navigate("NotificationSettings")}
            />
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              color="onHeader"
              isDisabled={unreadCount === 0 || isOffline || markRead.isPending}
              onPress={markAllRead}
            />
          </>
        }
      />
      <OfflineBanner detail="New notifications will arrive later." />
      <SegmentedControl
        label="Filter notifications"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
        isFullWidth
        style={styles.filters}
      />
      <FeedList key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
