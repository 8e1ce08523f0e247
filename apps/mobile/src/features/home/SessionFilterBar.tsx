import CircleDot from "lucide-react-native/icons/circle-dot";
import ListFilter from "lucide-react-native/icons/list-filter";
import Shapes from "lucide-react-native/icons/shapes";
import Tags from "lucide-react-native/icons/tags";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useClient } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { ChipRow } from "../../ui/ChipRow";
import { FilterChip } from "../../ui/FilterChip";
import { pickOption } from "../../ui/overlays/pickOption";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SESSION_STATUSES, SESSION_TYPES, TYPE_VALUES } from "../sessions/sessionFields";
import { useStatusOptions } from "../sessions/useStatusOptions";
import { findLabelName, listUsedLabels, type SessionFilters } from "./sessionFilters";

const TABS = [
  { value: "active", label: "Active" },
  { value: "archived", label: "Archived" },
] as const;

const TYPE_OPTIONS = TYPE_VALUES.map((value) => ({ value, ...SESSION_TYPES[value] }));

interface SessionFilterBarProps {
  filters: SessionFilters;
  onChange: (filters: SessionFilters) => void;
}

/** The Active and Archived tabs, the Filter menu, and a chip for each filter that is set. */
export function SessionFilterBar({ filters, onChange }: SessionFilterBarProps) {
  const { sessions } = useClient();
  const statusOptions = useStatusOptions();
  const labelName = useStore(sessions.store, (state) =>
    findLabelName(Object.values(state.sessions), filters.labelId),
  );

  function updateFilters(changes: Partial<SessionFilters>) {
    onChange({ ...filters, ...changes });
  }

  async function pickLabel() {
    const labels = listUsedLabels(Object.values(sessions.store.getState().sessions));
    const labelId = await pickOption({
      title: "Label",
      options: labels.map(({ id, name, color }) => ({ value: id, label: name, color })),
      selected: filters.labelId,
      emptyMessage: "No session has a label yet. Add one when you create or edit a session.",
    });
    if (labelId) updateFilters({ labelId });
  }

  async function pickStatus() {
    const selected = filters.status;
    const status = await pickOption({ title: "Status", options: statusOptions, selected });
    if (status) updateFilters({ status });
  }

  async function pickType() {
    const type = await pickOption({ title: "Type", options: TYPE_OPTIONS, selected: filters.type });
    if (type) updateFilters({ type });
  }

  const statusName = filters.status && SESSION_STATUSES[filters.status].label;
  const typeName = filters.type && SESSION_TYPES[filters.type].label;
  const fields = [
    { key: "labelId", label: "Label", icon: Tags, value: labelName, pickValue: pickLabel },
    { key: "status", label: "Status", icon: CircleDot, value: statusName, pickValue: pickStatus },
    { key: "type", label: "Type", icon: Shapes, value: typeName, pickValue: pickType },
  ] as const;
  const activeFields = fields.filter(({ value }) => value);

  function showFilterMenu() {
    showActionSheet({
      title: "Filter sessions",
      actions: fields.map(({ label, icon, value, pickValue }) => ({
        label,
        icon,
        description: value ?? "Any",
        onPress: pickValue,
      })),
    });
  }

  return (
    <>
      <View style={styles.bar}>
        <SegmentedControl
          label="Sessions to show"
          options={TABS}
          value={filters.isArchived ? "archived" : "active"}
          onChange={(tab) => updateFilters({ isArchived: tab === "archived" })}
        />
        <FilterChip label="Filter" icon={ListFilter} onPress={showFilterMenu} />
      </View>
      {activeFields.length > 0 && (
        <ChipRow>
          {activeFields.map(({ key, label, value, pickValue }) => (
            <FilterChip
              key={key}
              label={label}
              value={value}
              onPress={() => void pickValue()}
              onClear={() => updateFilters({ [key]: undefined })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
  },
});
