import SquareCheck from "lucide-react-native/icons/square-check";
import { StyleSheet, View } from "react-native";

import type { Task } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { ChipRow } from "../../ui/ChipRow";
import { IconButton } from "../../ui/IconButton";
import { SelectChip } from "../../ui/SelectChip";
import { useSelectionStore } from "../tasks/selection/selectionStore";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../tasks/taskLabels";
import type { TaskFilters } from "./taskGroups";
import { toSessionOptions, useSessionNames } from "../tasks/taskSessions";

interface TaskFilterBarProps {
  /** The unfiltered tasks. Only their sessions are offered. */
  tasks: Task[];
  filters: TaskFilters;
  onChange: (filters: TaskFilters) => void;
}

export function TaskFilterBar({ tasks, filters, onChange }: TaskFilterBarProps) {
  const sessionIds = new Set([filters.sessionId, ...tasks.map((task) => task.sessionId)]);
  const sessionNames = useSessionNames(({ id }) => sessionIds.has(id));
  const { selectTasks } = useSelectionStore().getState();
  const isOffline = useIsOffline();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          <SelectChip
            label="Session"
            options={toSessionOptions(sessionNames)}
            value={filters.sessionId}
            onChange={(sessionId) => onChange({ ...filters, sessionId })}
            onClear={() => onChange({ ...filters, sessionId: undefined })}
          />
          <SelectChip
            label="Status"
            options={STATUS_OPTIONS}
            value={filters.status}
            onChange={(status) => onChange({ ...filters, status })}
            onClear={() => onChange({ ...filters, status: undefined })}
          />
          <SelectChip
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={filters.priority}
            onChange={(priority) => onChange({ ...filters, priority })}
            onClear={() => onChange({ ...filters, priority: undefined })}
          />
        </ChipRow>
      </View>
      {!isOffline && (
        <IconButton
          icon={SquareCheck}
          label="Select tasks"
          size={20}
          color="secondary"
          onPress={() => selectTasks([])}
          style={styles.selectButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  chips: { flex: 1 },
  selectButton: { marginHorizontal: spacing.xs },
});
