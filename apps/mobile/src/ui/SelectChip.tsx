import type { LucideIcon } from "lucide-react-native";

import { FilterChip } from "./FilterChip";
import type { Option } from "./overlays/OptionList";
import { pickOption } from "./overlays/pickOption";

interface SelectChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the chip a filter: it is highlighted and clearable while it has a value. */
  onClear?: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export function SelectChip<Value extends string>({
  options,
  value,
  onChange,
  ...chipProps
}: SelectChipProps<Value>) {
  async function openPicker() {
    const selectedValue = await pickOption({ title: chipProps.label, options, selected: value });
    if (selectedValue !== undefined && selectedValue !== value) onChange(selectedValue);
  }

  return (
    <FilterChip
      {...chipProps}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => void openPicker()}
    />
  );
}
