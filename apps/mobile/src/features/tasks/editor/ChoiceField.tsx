import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { FieldRow } from "../../../ui/FieldRow";
import type { Option } from "../../../ui/overlays/OptionList";
import { pickOption } from "../../../ui/overlays/pickOption";

interface ChoiceFieldProps<Value> {
  icon: LucideIcon;
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClear?: () => void;
  isDisabled: boolean;
  /** Overrides the selected option's label. */
  valueLabel?: string;
  valuePrefix?: ReactNode;
  placeholder?: string;
  error?: string;
  children?: ReactNode;
}

/** A row that opens a picker of `options`. */
export function ChoiceField<Value extends string | null>({
  options,
  value,
  valueLabel = options.find((option) => value !== null && option.value === value)?.label,
  onChange,
  onClear,
  isDisabled,
  ...rowProps
}: ChoiceFieldProps<Value>) {
  async function pickValue() {
    Keyboard.dismiss();
    const picked = await pickOption({ title: rowProps.label, options, selected: value });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <FieldRow
      {...rowProps}
      value={valueLabel}
      onPress={isDisabled ? undefined : () => void pickValue()}
      onClear={isDisabled ? undefined : onClear}
    />
  );
}
