import { useEffect } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { usePeople } from "../../../client/hooks/useSession";
import { FilterChip } from "../../../ui/FilterChip";
import { SelectChip } from "../../../ui/SelectChip";
import { ToggleChip } from "../../../ui/ToggleChip";
import { toPersonOptions } from "../../people/personOptions";
import { pickPerson } from "../../people/pickPerson";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../taskLabels";
import { useSections } from "../useTaskContent";
import { NO_VALUE, type TaskFilters } from "./taskFilters";

const UNASSIGNED_OPTION = { value: NO_VALUE, label: "Unassigned" };

interface FilterChipsProps {
  sessionId: string;
  filters: TaskFilters;
  onChange: (filters: TaskFilters) => void;
}

export function FilterChips({ sessionId, filters, onChange }: FilterChipsProps) {
  const client = useClient();
  const { data: people = [] } = usePeople(sessionId);
  const { sections, query: sectionsQuery } = useSections(sessionId);

  const assigneeOption = [...toPersonOptions(people, client.userId), UNASSIGNED_OPTION].find(
    ({ value }) => value === filters.assigneeId,
  );
  const sectionOptions = [
    ...sections.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_VALUE, label: "No section" },
  ];

  // A deleted section or a removed user would otherwise keep filtering, with no chip to clear.
  const assigneeId = assigneeOption?.value;
  const sectionId = sectionOptions.find(({ value }) => value === filters.sectionId)?.value;
  useEffect(() => {
    if (assigneeId !== filters.assigneeId || sectionId !== filters.sectionId) {
      onChange({ ...filters, assigneeId, sectionId });
    }
  }, [assigneeId, sectionId, filters, onChange]);

  async function pickAssigneeFilter() {
    const value = await pickPerson(client, {
      title: "Assignee",
      sessionId,
      selected: assigneeId,
      extraOptions: [UNASSIGNED_OPTION],
    });
    if (value) onChange({ ...filters, assigneeId: value });
  }

  function bindFilter<Field extends keyof TaskFilters>(field: Field) {
    return {
      value: filters[field],
      onChange: (value: TaskFilters[Field]) => onChange({ ...filters, [field]: value }),
      onClear: () => onChange({ ...filters, [field]: undefined }),
    };
  }

  return (
    <>
      <ToggleChip
        label="Overdue"
        isOn={filters.isOverdue ?? false}
        onChange={(isOverdue) => onChange({ ...filters, isOverdue })}
      />
      <FilterChip
        label="Assignee"
        value={assigneeOption?.label}
        onPress={() => void pickAssigneeFilter()}
        onClear={() => onChange({ ...filters, assigneeId: undefined })}
      />
      <SelectChip
        label="Section"
        options={sectionOptions}
        isDisabled={!sectionsQuery.isSuccess && sections.length === 0}
        {...bindFilter("sectionId")}
      />
      <SelectChip label="Status" options={STATUS_OPTIONS} {...bindFilter("status")} />
      <SelectChip label="Priority" options={PRIORITY_OPTIONS} {...bindFilter("priority")} />
    </>
  );
}
