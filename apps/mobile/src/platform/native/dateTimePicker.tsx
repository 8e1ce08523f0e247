import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { getFirstDayOfWeek } from "../../lib/deviceLocale";
import type { DateTimeOptions, DateTimePicker, InlinePickerProps } from "../types";

// UIDatePicker takes the clock format and first weekday from the device settings.
function InlinePicker({
  label,
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      accessibilityLabel={label}
      display={mode === "time" ? "spinner" : "inline"}
      mode={mode}
      value={value}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openAndroidDialog(mode: "date" | "time", value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      firstDayOfWeek: getFirstDayOfWeek(),
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// Android has no combined dialog.
async function pickDate({ mode, value }: DateTimeOptions): Promise<Date | null> {
  if (mode === "time") return openAndroidDialog("time", value);
  const date = await openAndroidDialog("date", value);
  return date && mode === "datetime" ? openAndroidDialog("time", date) : date;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === "ios"
    ? { presentation: "inline", Picker: InlinePicker }
    : { presentation: "dialog", pickDate };
