import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { CSSProperties, ReactNode } from "react";

import type { InlinePickerProps } from "../../src/platform/types";

const ROW_STYLE: CSSProperties = { display: "flex", alignSelf: "stretch", gap: 8, padding: 16 };
const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: "0 12px",
  border: "1px solid GrayText",
  borderRadius: 8,
  font: "16px system-ui",
};

export function FakeDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactNode {
  const dateText = format(value, "yyyy-MM-dd");
  const timeText = format(value, "HH:mm");

  // An input's value is empty while it is partly typed.
  function emitChange(date: string, time: string): void {
    const parsedDate = parseISO(`${date}T${time}`);
    if (date && time && isValid(parsedDate)) onChange(parsedDate);
  }

  const inputStyle = { ...INPUT_STYLE, colorScheme };
  return (
    <div style={ROW_STYLE}>
      {mode !== "time" && (
        <input
          type="date"
          aria-label="Picker date"
          style={inputStyle}
          defaultValue={dateText}
          onChange={(event) => emitChange(event.target.value, timeText)}
        />
      )}
      {mode !== "date" && (
        <input
          type="time"
          aria-label="Picker time"
          style={inputStyle}
          defaultValue={timeText}
          onChange={(event) => emitChange(dateText, event.target.value)}
        />
      )}
    </div>
  );
}
