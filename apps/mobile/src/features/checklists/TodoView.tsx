import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Checklist } from "../../api/types";
import { applyToggles } from "../../client/checklistToggles";
import { useClient } from "../../client/hooks/useClient";
import { useIsEditable } from "../../client/hooks/useSession";
import { pluralize } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { EmptyState } from "../../ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../ui/FloatingButton";
import { LoadState } from "../../ui/LoadState";
import { PartialListBanner } from "../../ui/PartialListBanner";
import { RecyclerList } from "../../ui/RecyclerList";
import { Text } from "../../ui/Text";
import type { SessionViewProps } from "../items/sessionViews";
import { ChecklistCard } from "./ChecklistCard";
import { useChecklists } from "./useChecklists";

const MAX_ITEM_COUNT = 8;

function Summary({ checklists }: { checklists: Checklist[] }) {
  const toggles = useStore(useClient().unsentWork.toggles.store, ({ entries }) => entries);
  const savedItems = checklists.flatMap(({ items }) => items);
  const openCount = applyToggles(savedItems, toggles).filter(({ done }) => !done).length;
  const remainder =
    openCount === 0 ? "Nothing left to do" : `${pluralize(openCount, "item")} to do`;
  return (
    <Text variant="secondary" weight="semibold" color="muted" style={styles.summary}>
      {`${pluralize(checklists.length, "checklist")} · ${remainder}`}
    </Text>
  );
}

/** All checklists of the session, newest first. */
export function TodoView({ sessionId }: SessionViewProps) {
  const navigation = useNavigation();
  const canCreate = useIsEditable(sessionId);
  const { checklists, query } = useChecklists(sessionId);

  function openNewChecklist() {
    navigation.navigate("Checklist", { sessionId });
  }

  if (checklists.length === 0) {
    if (!query.isSuccess) return <LoadState query={query} />;
    return (
      <EmptyState
        icon={ListChecks}
        title="No checklists yet"
        message="Checklists and subtasks from this session collect here, ready to tick off."
        action={
          canCreate ? { label: "New checklist", icon: Plus, onPress: openNewChecklist } : undefined
        }
      />
    );
  }

  return (
    <>
      {query.isError && <PartialListBanner noun="checklists" onRetry={query.refetch} />}
      <RecyclerList
        data={checklists}
        keyExtractor={(checklist) => checklist.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ChecklistCard checklist={item} maxItemCount={MAX_ITEM_COUNT} />
          </View>
        )}
        ListHeaderComponent={<Summary checklists={checklists} />}
        contentContainerStyle={styles.content}
      />
      {canCreate && (
        <FloatingButton
          label="Checklist"
          accessibilityLabel="New checklist"
          onPress={openNewChecklist}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  summary: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
});
