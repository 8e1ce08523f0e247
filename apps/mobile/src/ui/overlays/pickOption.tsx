import { useState } from "react";

import { Button } from "../Button";
import { OptionList, type Option } from "./OptionList";
import { presentOverlay } from "./overlayStore";

/** By default, longer lists get a search field and virtualization. */
export const MAX_UNSEARCHABLE_COUNT = 12;

interface PickerOptions<Value> {
  title: string;
  options: readonly Option<Value>[];
  isSearchable?: boolean;
  emptyMessage?: string;
}

function isPickerSearchable<Value>({ options, isSearchable }: PickerOptions<Value>): boolean {
  return isSearchable ?? options.length > MAX_UNSEARCHABLE_COUNT;
}

/**
 * Resolves with the picked value, or undefined if dismissed. Use a null value for "None". The
 * sheet keeps the `options` that it opened with, so load them first.
 */
export function pickOption<Value extends string | number | null>({
  selected,
  ...picker
}: PickerOptions<Value> & { selected?: Value | null }): Promise<Value | undefined> {
  const isSearchable = isPickerSearchable(picker);
  const selectedValues = picker.options
    .map(({ value }) => value)
    .filter((value) => value === selected);
  return presentOverlay<Value>({ label: picker.title, isFullHeight: isSearchable }, (close) => (
    <OptionList
      {...picker}
      role="radio"
      isSearchable={isSearchable}
      selectedValues={selectedValues}
      onPress={close}
    />
  ));
}

interface MultiPickerOptions<Value> extends PickerOptions<Value> {
  selected: readonly Value[];
  confirmLabel?: string;
}

export function MultiPicker<Value>({
  selected,
  confirmLabel = "Done",
  onConfirm,
  ...picker
}: MultiPickerOptions<Value> & { onConfirm: (values: Value[]) => void }) {
  const [values, setValues] = useState([...selected]);

  function toggleValue(value: Value) {
    setValues((current) =>
      current.includes(value) ? current.filter((other) => other !== value) : [...current, value],
    );
  }

  return (
    <OptionList
      {...picker}
      role="checkbox"
      isSearchable={isPickerSearchable(picker)}
      selectedValues={values}
      titleAction={
        <Button
          variant="plain"
          size="small"
          label={confirmLabel}
          onPress={() => onConfirm(values)}
        />
      }
      onPress={toggleValue}
    />
  );
}

/** Resolves with the checked values on Done, or undefined if dismissed. */
export function pickOptions<Value extends string | number>(
  picker: MultiPickerOptions<Value>,
): Promise<Value[] | undefined> {
  return presentOverlay<Value[]>(
    { label: picker.title, isFullHeight: isPickerSearchable(picker) },
    (close) => <MultiPicker {...picker} onConfirm={close} />,
  );
}
