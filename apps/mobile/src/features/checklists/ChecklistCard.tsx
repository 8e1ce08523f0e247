import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Checklist } from "../../api/types";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ItemCheckboxes } from "./ItemCheckboxes";
import { getProgress } from "./progress";
import { useChecklistToggles } from "./useChecklistToggles";

interface ChecklistCardProps {
  checklist: Checklist;
  /** Further items are behind "Show more". */
  maxItemCount: number;
  onLongPress?: () => void;
}

/** A checklist's title, progress and items, which can be toggled inline. Subtasks open their task. */
export function ChecklistCard({ checklist, maxItemCount, onLongPress }: ChecklistCardProps) {
  const { id: checklistId, sessionId, taskId, title } = checklist;
  const navigation = useNavigation();
  const { items, offlineCount, canToggle, toggleItem } = useChecklistToggles(
    sessionId,
    checklistId,
    checklist.items,
  );
  // An id rather than a flag, because lists recycle this component for other checklists.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isExpanded = expandedId === checklistId;
  // "Show 1 more" would take as much height as the item that it hides.
  const isCollapsible = items.length > maxItemCount + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, maxItemCount) : items;
  const progress = getProgress(items);
  const offlineText = offlineCount > 0 ? `, ${offlineCount} to send` : "";

  function openItem() {
    if (taskId) navigation.navigate("Task", { sessionId, taskId });
    else navigation.navigate("Checklist", { sessionId, checklistId });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={`${taskId ? "Subtasks" : "Checklist"}: ${title}, ${progress.label}${offlineText}`}
        onPress={openItem}
        onLongPress={onLongPress}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          {taskId && <Icon icon={SquareKanban} size={16} color="muted" />}
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {/* An icon, because a tag could wrap the title and move the items during a tap. */}
          {offlineCount > 0 && <Icon icon={Clock} size={14} color="warning" />}
          <Text variant="secondary" color={progress.isComplete ? "success" : "muted"}>
            {progress.label}
          </Text>
        </View>
        <ProgressBar progress={progress.fraction} label={`Progress of ${title}`} />
      </Touchable>
      <ItemCheckboxes
        rows={visibleItems}
        isDisabled={!canToggle}
        onChangeDone={({ id }, done) => toggleItem(id, done)}
      />
      {isCollapsible && (
        <Touchable role="button" onPress={() => setExpandedId(isExpanded ? null : checklistId)}>
          <Text variant="secondary" weight="semibold" color="accent">
            {isExpanded ? "Show less" : `Show ${items.length - maxItemCount} more`}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.xs },
  header: { gap: spacing.sm, paddingTop: 10, paddingBottom: 6 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
