import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import { Keyboard, View } from "react-native";

import { formatDateTime, formatShortDayLabel, formatTime } from "../lib/dateFormat";
import { useServices } from "../platform/services";
import type { DateTimeOptions, InlinePicker } from "../platform/types";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { Button } from "./Button";
import { FieldRow } from "./FieldRow";
import { presentOverlay } from "./overlays/overlayStore";
import { SheetBody } from "./overlays/SheetBody";

const FORMATTERS = { date: formatShortDayLabel, time: formatTime, datetime: formatDateTime };

interface DateTimeFieldProps {
  label: string;
  icon?: LucideIcon;
  mode: DateTimeOptions["mode"];
  value: Date | null;
  onChange: (value: Date) => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
  /** Where the picker opens while `value` is null. Defaults to the next full hour, or today. */
  defaultValue?: Date;
  placeholder?: string;
  error?: string;
  isDisabled?: boolean;
}

export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  onClear,
  defaultValue,
  isDisabled = false,
  ...rowProps
}: DateTimeFieldProps) {
  const { dateTimePicker } = useServices();

  function pickDate(options: DateTimeOptions): Promise<Date | null | undefined> {
    if (dateTimePicker.presentation === "dialog") return dateTimePicker.pickDate(options);
    return presentOverlay<Date>({ label }, (close) => (
      <PickerSheet {...options} label={label} Picker={dateTimePicker.Picker} onDone={close} />
    ));
  }

  async function editValue(): Promise<void> {
    Keyboard.dismiss();
    const date = await pickDate({ mode, value: value ?? defaultValue ?? getDefaultValue(mode) });
    if (date) onChange(date);
  }

  return (
    <FieldRow
      {...rowProps}
      label={label}
      value={value && FORMATTERS[mode](value)}
      onPress={isDisabled ? undefined : () => void editValue()}
      onClear={isDisabled ? undefined : onClear}
    />
  );
}

function getDefaultValue(mode: DateTimeOptions["mode"]): Date {
  return addHours(startOfHour(new Date()), mode === "datetime" ? 1 : 0);
}

interface PickerSheetProps extends DateTimeOptions {
  label: string;
  Picker: InlinePicker;
  onDone: (value: Date) => void;
}

function PickerSheet({ label, mode, value, Picker, onDone }: PickerSheetProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [draft, setDraft] = useState(value);

  return (
    <SheetBody title={label}>
      <View style={styles.picker}>
        <Picker
          label={label}
          mode={mode}
          value={draft}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={setDraft}
        />
      </View>
      <Button label="Done" onPress={() => onDone(draft)} style={styles.doneButton} />
    </SheetBody>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The iOS calendar has an intrinsic width that fills a 320 pt screen, so it gets no gutter.
  picker: { alignItems: "center" },
  doneButton: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
}));
