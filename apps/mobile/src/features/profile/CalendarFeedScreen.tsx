import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { useIsOffline } from "../../client/hooks/useClient";
import type { CalendarFeed } from "../../client/mutations/calendarFeed";
import { formatDateTime } from "../../lib/dateFormat";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { copyToClipboard } from "../../ui/copyToClipboard";
import { EmptyState } from "../../ui/EmptyState";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { useCalendarFeed } from "./useCalendarFeed";
import { useCalendarFeedActions } from "./useCalendarFeedActions";

function FeedIntroduction() {
  const isOffline = useIsOffline();
  const { createLink, isPending } = useCalendarFeedActions();
  return (
    <EmptyState
      icon={CalendarSync}
      title="See your work in your calendar"
      message="A private link shows your events and due tasks in Apple Calendar, Google Calendar or Outlook."
    >
      <Button
        label="Create my link"
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={createLink}
      />
    </EmptyState>
  );
}

function SubscribeSection({ url, isDisabled }: { url: string; isDisabled: boolean }) {
  const { openSubscription } = useCalendarFeedActions();
  return (
    <View style={styles.block}>
      <Button
        label="Subscribe on this phone"
        icon={CalendarPlus}
        isDisabled={isDisabled}
        onPress={() => void openSubscription(url)}
      />
      <Button
        label="Copy link"
        icon={Copy}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => void copyToClipboard(url, "Link copied")}
      />
      <Text variant="secondary" color="muted" style={styles.hint}>
        On the Google Calendar website, paste it under Other calendars › From URL. In Outlook, use
        Add calendar › Subscribe from web. Changes can take a day to show there.
      </Text>
    </View>
  );
}

function FeedDetails({ feed: { url, lastFetchedAt } }: { feed: CalendarFeed }) {
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const { confirmReplaceLink, confirmTurnOff, isPending } = useCalendarFeedActions();

  return (
    <ScrollView contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom: bottomInset }}>
      <ListRow
        leading={<IconTile icon={CalendarCheck} tone="success" />}
        title="Your feed is on"
        subtitle={
          lastFetchedAt ? `Last read: ${formatDateTime(lastFetchedAt)}` : "No calendar uses it yet"
        }
        trailing={isPending && <ActivityIndicator />}
      />
      {url ? (
        <SubscribeSection url={url} isDisabled={isPending} />
      ) : (
        <Text color="secondary" style={styles.block}>
          This phone doesn&apos;t have the link, and the server keeps no copy. To add another
          calendar, replace it.
        </Text>
      )}
      <SectionHeader title="Keep it private" />
      <Text variant="secondary" color="muted" style={styles.note}>
        Anyone who has the link can read your events and due tasks.
      </Text>
      <ListRow
        icon={RefreshCw}
        title="Replace link…"
        isDisabled={isOffline || isPending}
        onPress={() => void confirmReplaceLink()}
      />
      <ListRow
        icon={CalendarOff}
        title="Turn off feed"
        isDestructive
        isDisabled={isOffline || isPending}
        onPress={() => void confirmTurnOff()}
      />
    </ScrollView>
  );
}

/** Creates, replaces and deletes the address at which calendars read the user's feed. */
export function CalendarFeedScreen() {
  const feed = useCalendarFeed();
  return (
    <Screen>
      <ScreenHeader title="Calendar feed" />
      <OfflineBanner />
      {!feed.data ? (
        <LoadState
          query={feed}
          skeleton={<ListSkeleton rowCount={3} />}
          offlineMessage="Connect to set up your calendar feed."
        />
      ) : feed.data.createdAt ? (
        <FeedDetails feed={feed.data} />
      ) : (
        <FeedIntroduction />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  hint: { paddingTop: spacing.xs },
  note: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
