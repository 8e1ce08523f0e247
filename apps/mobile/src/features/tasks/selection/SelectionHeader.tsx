import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";

interface SelectionHeaderProps {
  tasks: Task[];
  selectedCount: number;
  onSelect: (taskIds: string[]) => void;
  onClose: () => void;
}

export function SelectionHeader({ tasks, selectedCount, onSelect, onClose }: SelectionHeaderProps) {
  const selectableTasks = tasks.slice(0, LIMITS.bulkTasks);
  const isAllSelected = selectedCount > 0 && selectedCount >= selectableTasks.length;
  const selectLabel = tasks.length > LIMITS.bulkTasks ? `Select ${LIMITS.bulkTasks}` : "Select all";
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Cancel selection" onPress={onClose} />
      <Text
        role="heading"
        aria-live="polite"
        variant="row"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {selectedCount === 0 ? "Select tasks" : `${selectedCount} selected`}
      </Text>
      <Button
        label={isAllSelected ? "Clear" : selectLabel}
        variant="plain"
        size="small"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onPress={() => onSelect(isAllSelected ? [] : selectableTasks.map(({ id }) => id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the row of filter chips that it replaces, so that the tasks do not move.
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.xs },
  count: { flex: 1 },
});
