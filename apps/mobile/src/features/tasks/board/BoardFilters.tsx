import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { usePeople } from "../../../client/hooks/useSession";
import { spacing } from "../../../theme/tokens";
import { ChipRow } from "../../../ui/ChipRow";
import { Divider } from "../../../ui/Divider";
import { IconButton } from "../../../ui/IconButton";
import { SelectChip } from "../../../ui/SelectChip";
import { toPersonOptions } from "../../people/personOptions";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../taskLabels";
import { useSections } from "../useTaskContent";
import { NO_VALUE, type TaskFilters } from "./columns";

interface BoardFiltersProps {
  sessionId: string;
  filters: TaskFilters;
  canEdit: boolean;
  onChange: (filters: TaskFilters) => void;
}

export function BoardFilters({ sessionId, filters, canEdit, onChange }: BoardFiltersProps) {
  const navigation = useNavigation();
  const { userId } = useClient();
  const { data: people = [] } = usePeople(sessionId);
  const { sections } = useSections(sessionId);

  const assigneeOptions = [
    ...toPersonOptions(people, userId),
    { value: NO_VALUE, label: "Unassigned" },
  ];
  const sectionOptions = [
    ...sections.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_VALUE, label: "No section" },
  ];

  // A deleted section or a removed user would otherwise keep filtering, with no chip to clear.
  const assigneeId = assigneeOptions.find(({ value }) => value === filters.assigneeId)?.value;
  const sectionId = sectionOptions.find(({ value }) => value === filters.sectionId)?.value;
  useEffect(() => {
    if (assigneeId !== filters.assigneeId || sectionId !== filters.sectionId) {
      onChange({ ...filters, assigneeId, sectionId });
    }
  }, [assigneeId, sectionId, filters, onChange]);

  function bindFilter<Field extends keyof TaskFilters>(field: Field) {
    return {
      value: filters[field],
      onChange: (value: TaskFilters[Field]) => onChange({ ...filters, [field]: value }),
      onClear: () => onChange({ ...filters, [field]: undefined }),
    };
  }

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          <SelectChip label="Assignee" options={assigneeOptions} {...bindFilter("assigneeId")} />
          <SelectChip label="Section" options={sectionOptions} {...bindFilter("sectionId")} />
          <SelectChip label="Status" options={STATUS_OPTIONS} {...bindFilter("status")} />
          <SelectChip label="Priority" options={PRIORITY_OPTIONS} {...bindFilter("priority")} />
        </ChipRow>
      </View>
      {canEdit && <Divider style={styles.divider} />}
      {canEdit && (
        <IconButton
          icon={Layers}
          label="Manage sections"
          variant="filled"
          size={18}
          color="secondary"
          onPress={() => navigation.navigate("Sections", { sessionId })}
          style={styles.manageButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  chips: { flex: 1 },
  // A border that marks where the scrolling chips are clipped.
  divider: { width: 1, height: 32 },
  manageButton: { marginLeft: spacing.xs, marginRight: spacing.sm },
});
