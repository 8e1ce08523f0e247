import { useNavigation } from "@react-navigation/native";
import Columns3 from "lucide-react-native/icons/columns-3";
import Layers from "lucide-react-native/icons/layers";
import List from "lucide-react-native/icons/list";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import SquareCheck from "lucide-react-native/icons/square-check";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { ChipRow } from "../../../ui/ChipRow";
import { Divider } from "../../../ui/Divider";
import { IconButton } from "../../../ui/IconButton";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { useSelectionStore } from "../selection/selectionStore";
import { FilterChips } from "./FilterChips";
import type { TaskFilters } from "./taskFilters";
import type { ViewOptions } from "./useViewOptions";

const LAYOUT_OPTIONS = [
  { value: "board", label: "Board", icon: Columns3 },
  { value: "list", label: "List", icon: List },
] as const;

const GROUPING_OPTIONS = [
  { value: "section", label: "Section" },
  { value: "assignee", label: "Assignee" },
  { value: "due", label: "Due date" },
] as const;

interface TasksToolbarProps {
  sessionId: string;
  canEdit: boolean;
  options: ViewOptions;
  filters: TaskFilters;
  onOptionsChange: (changes: Partial<ViewOptions>) => void;
  onFiltersChange: (filters: TaskFilters) => void;
}

export function TasksToolbar(props: TasksToolbarProps) {
  const { sessionId, canEdit, options, filters, onOptionsChange, onFiltersChange } = props;
  const navigation = useNavigation();
  const selection = useSelectionStore();
  const isList = options.layout === "list";

  function showViewOptions() {
    showActionSheet({
      label: "View options",
      header: (closeAndRun) =>
        isList && (
          <>
            <SectionHeader title="Group by" />
            <SegmentedControl
              label="Group by"
              options={GROUPING_OPTIONS}
              value={options.grouping}
              onChange={(grouping) => closeAndRun(() => onOptionsChange({ grouping }))}
              isFullWidth
              style={styles.grouping}
            />
          </>
        ),
      actions: [
        canEdit && {
          label: "Select tasks",
          icon: SquareCheck,
          onPress: () => selection.getState().selectTasks([]),
        },
        canEdit && {
          label: "Manage sections",
          icon: Layers,
          onPress: () => navigation.navigate("Sections", { sessionId }),
        },
      ],
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          <SegmentedControl
            label="Layout"
            options={LAYOUT_OPTIONS}
            value={options.layout}
            onChange={(layout) => onOptionsChange({ layout })}
          />
          <FilterChips sessionId={sessionId} filters={filters} onChange={onFiltersChange} />
        </ChipRow>
      </View>
      {(canEdit || isList) && (
        <>
          <Divider style={styles.divider} />
          <IconButton
            icon={SlidersHorizontal}
            label="View options"
            size={20}
            color="secondary"
            onPress={showViewOptions}
            style={styles.optionsButton}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  chips: { flex: 1 },
  // A border that marks where the scrolling chips are clipped.
  divider: { width: 1, height: 32 },
  optionsButton: { marginHorizontal: spacing.xs },
  grouping: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
