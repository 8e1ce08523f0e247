import { FieldRow } from "../../../ui/FieldRow";
import type { Option } from "../../../ui/overlays/OptionList";
import { pickOption } from "../../../ui/overlays/pickOption";

interface SelectRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  async function openPicker() {
    const choice = await pickOption({
      title: label,
      options,
      selected: value,
      isSearchable: false,
    });
    if (choice !== undefined && choice !== value) onChange(choice);
  }

  return (
    <FieldRow
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => void openPicker()}
    />
  );
}
