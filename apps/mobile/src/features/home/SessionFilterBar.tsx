import { useStore } from "zustand";

import { useClient } from "../../client/hooks/useClient";
import { ChipRow } from "../../ui/ChipRow";
import { FilterChip } from "../../ui/FilterChip";
import { pickOption } from "../../ui/overlays/pickOption";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SelectChip } from "../../ui/SelectChip";
import { SESSION_TYPES, TYPE_VALUES } from "../sessions/sessionFields";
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
    if (labelId !== undefined) updateFilters({ labelId });
  }

  return (
    <ChipRow>
      <SegmentedControl
        label="Sessions to show"
        options={TABS}
        value={filters.isArchived ? "archived" : "active"}
        onChange={(tab) => updateFilters({ isArchived: tab === "archived" })}
      />
      <FilterChip
        label="Label"
        value={labelName}
        onPress={() => void pickLabel()}
        onClear={() => updateFilters({ labelId: undefined })}
      />
      <SelectChip
        label="Status"
        options={statusOptions}
        value={filters.status}
        onChange={(status) => updateFilters({ status })}
        onClear={() => updateFilters({ status: undefined })}
      />
      <SelectChip
        label="Type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => updateFilters({ type })}
        onClear={() => updateFilters({ type: undefined })}
      />
    </ChipRow>
  );
}
