import { Checkbox } from "../../ui/Checkbox";
import type { Row } from "./checklistForm";

interface ItemCheckboxesProps {
  rows: readonly Row[];
  isDisabled: boolean;
  onChangeDone: (row: Row, done: boolean) => void;
}

/** Checklist items or subtasks that can be ticked, but not edited. */
export function ItemCheckboxes({ rows, isDisabled, onChangeDone }: ItemCheckboxesProps) {
  return rows.map((row) => (
    <Checkbox
      key={row.id}
      label={row.text}
      isLabelVisible
      isChecked={row.done}
      isDisabled={isDisabled}
      onChange={(done) => onChangeDone(row, done)}
    />
  ));
}
