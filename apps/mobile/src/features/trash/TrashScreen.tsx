import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { useIsOffline } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { spacing } from "../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { RecyclerList } from "../../ui/RecyclerList";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { TapGuard } from "../../ui/TapGuard";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { useNow } from "../../ui/useNow";
import { TrashRow } from "./TrashRow";
import { useTrash } from "./useTrash";
import { useTrashActions } from "./useTrashActions";

interface TrashListProps {
  sessionId: string | undefined;
  canChange: boolean;
}

function TrashList({ sessionId, canChange }: TrashListProps) {
  const navigation = useNavigation();
  const trash = useTrash(sessionId);
  const { restoringIds, restoreEntry, showEntryActions } = useTrashActions();
  const now = useNow();
  const paddingBottom = useBottomInset();
  const entries = trash.data;

  if (!entries) return <LoadState query={trash} offlineMessage="Connect to see what's in Trash." />;
  if (entries.length === 0 && !trash.hasNextPage) {
    return (
      <EmptyState
        icon={Trash}
        tone="neutral"
        title="Trash is empty"
        message={`Deleted ${sessionId ? "" : "sessions, "}tasks, events, checklists and files stay here for ${LIMITS.trashDays} days.`}
        action={{ label: "Go back", onPress: () => navigation.goBack() }}
      />
    );
  }

  function loadNextPage() {
    if (trash.hasNextPage && !trash.isFetching) void trash.fetchNextPage();
  }

  return (
    <TapGuard layoutKey={entries.map(({ id }) => id).join()}>
      <RecyclerList
        data={entries}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        renderItem={({ item }) => (
          <TrashRow
            entry={item}
            now={now}
            hasSessionName={!sessionId}
            isRestoring={restoringIds.includes(item.id)}
            onRestore={canChange ? restoreEntry : undefined}
            onShowActions={canChange ? showEntryActions : undefined}
          />
        )}
        ListHeaderComponent={
          <Text variant="secondary" color="muted" style={styles.hint}>
            {`Everything here is deleted forever after ${LIMITS.trashDays} days.`}
            {canChange && " Tap an item to restore it or delete it now."}
          </Text>
        }
        ListFooterComponent={
          trash.isFetchNextPageError ? (
            <Button label="Couldn't load more. Retry" variant="plain" onPress={loadNextPage} />
          ) : trash.hasNextPage ? (
            <ListSkeleton rowCount={1} />
          ) : null
        }
        onEndReached={loadNextPage}
        contentContainerStyle={{ paddingBottom }}
      />
    </TapGuard>
  );
}

/** One session's deleted items or, without `sessionId`, all that the user may restore. */
export function TrashScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  const isOffline = useIsOffline();
  const { name, isArchived, isReadOnly } = useSessionValue(sessionId ?? "", (session) => ({
    name: session?.name,
    isArchived: session?.archived === true,
    isReadOnly: session?.level === "read" || session?.level === "comment",
  }));

  return (
    <Screen>
      <ScreenHeader title="Trash" subtitle={name ?? "All sessions"} />
      <OfflineBanner detail="Restoring is paused." />
      {isArchived && (
        <Banner tone="neutral" icon={Archive} message="Unarchive this session to restore items." />
      )}
      {isReadOnly ? (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="Trash needs Edit access"
          message="Ask someone who can edit this session to restore what you need."
        />
      ) : (
        <TrashList sessionId={sessionId} canChange={!isOffline && !isArchived} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
