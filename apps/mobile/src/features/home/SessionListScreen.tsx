import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClient } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../ui/FloatingButton";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showToast } from "../../ui/overlays/showToast";
import { RecyclerList } from "../../ui/RecyclerList";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useNow } from "../../ui/useNow";
import { useRefreshProps } from "../../ui/useRefreshProps";
import { InvitationCards } from "../invitations/InvitationCards";
import { TeamPrompt } from "../accounts/TeamPrompt";
import { PushPermissionCard } from "../notifications/PushPermissionCard";
import { applyPreferences, usePendingPreferences } from "../sessions/useSessionPreferences";
import { ImportBanner } from "../transfers/import/ImportBanner";
import { AttentionChips } from "./AttentionChips";
import { NextSteps } from "./NextSteps";
import { SessionFilterBar } from "./SessionFilterBar";
import {
  GROUP_TITLES,
  hasFieldFilter,
  selectListEntries,
  type SessionFilters,
} from "./sessionFilters";
import { SessionListHeader } from "./SessionListHeader";
import { SessionListPlaceholder } from "./SessionListPlaceholder";
import { SessionRow } from "./SessionRow";
import { UnsentWorkBanner } from "./unsent/UnsentWorkBanner";
import { useIsSessionListed } from "./useIsSessionListed";

function GroupTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="secondary" weight="semibold" color="muted" style={styles.title}>
      {title}
    </Text>
  );
}

/** The Sessions tab. */
export function SessionListScreen() {
  const navigation = useNavigation();
  const { sessions, sync } = useClient();
  const now = useNow();
  const [filters, setFilters] = useState<SessionFilters>({ isArchived: false });
  const refreshProps = useRefreshProps(syncSessions);
  const isListed = useIsSessionListed();
  const pendingPreferences = usePendingPreferences();
  const entries = useStore(
    sessions.store,
    useShallow((state) => {
      const listed = Object.values(state.sessions).filter(isListed);
      return selectListEntries(
        listed.map((session) => applyPreferences(session, pendingPreferences)),
        filters,
      );
    }),
  );
  // The permission prompt waits until a push can occur: from another user, or as a task's reminder.
  const canReceivePushes = useStore(sessions.store, (state) =>
    Object.values(state.sessions).some(
      ({ peopleCount, taskCount }) => peopleCount > 1 || taskCount > 0,
    ),
  );
  const isLoaded = useStore(sessions.store, (state) => state.isLoaded);
  const isUnfiltered = !filters.isArchived && !hasFieldFilter(filters);
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);

  async function syncSessions() {
    const isSynced = await sync.syncAll();
    if (!isSynced) showToast({ tone: "danger", message: "Couldn't refresh your sessions." });
  }

  function openEditor() {
    navigation.navigate("SessionEditor");
  }

  return (
    <Screen>
      <SessionListHeader />
      <OfflineBanner
        detail={isLoaded ? "Showing saved sessions." : "Connect to load your sessions."}
      />
      <UnsentWorkBanner />
      <ImportBanner />
      <RecyclerList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry}
        getItemType={(entry) => (GROUP_TITLES.includes(entry) ? "title" : "session")}
        renderItem={({ item }) =>
          GROUP_TITLES.includes(item) ? (
            <GroupTitle title={item} />
          ) : (
            <SessionRow sessionId={item} now={now} />
          )
        }
        ListHeaderComponent={
          <>
            <InvitationCards />
            <AttentionChips />
            {canReceivePushes && <PushPermissionCard />}
            <SessionFilterBar filters={filters} onChange={setFilters} />
          </>
        }
        ListEmptyComponent={
          <SessionListPlaceholder
            filters={filters}
            onClearFilters={() => setFilters({ isArchived: filters.isArchived })}
            onCreate={openEditor}
          />
        }
        ListFooterComponent={
          isLoaded && isUnfiltered ? (
            <>
              <NextSteps />
              {entries.length === 0 && <TeamPrompt />}
            </>
          ) : null
        }
        {...refreshProps}
        contentContainerStyle={styles.content}
      />
      {/* Empty and error states have their own button, which this one would cover. */}
      {entries.length > 0 && (
        <FloatingButton label="New" accessibilityLabel="New session" onPress={openEditor} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
