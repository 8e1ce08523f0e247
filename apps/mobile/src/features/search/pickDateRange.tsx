import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { subDays } from "date-fns/subDays";
import { useState } from "react";

import { formatShortDate } from "../../lib/dateFormat";
import { Button } from "../../ui/Button";
import { DateTimeField } from "../../ui/DateTimeField";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { pickOption } from "../../ui/overlays/pickOption";
import { SheetBody } from "../../ui/overlays/SheetBody";
import type { DateRange } from "./searchFilters";

const CUSTOM_LABEL = "Choose dates…";
const PRESETS = [
  { label: "Today", dayCount: 1 },
  { label: "Past 7 days", dayCount: 7 },
  { label: "Past 30 days", dayCount: 30 },
  { label: "Past year", dayCount: 365 },
];

function formatRange(firstDay: Date | null, lastDay: Date | null): string {
  const [first, last] = [firstDay, lastDay].map((day) => day && formatShortDate(day));
  if (!first) return `Until ${last}`;
  if (!last) return `Since ${first}`;
  return first === last ? first : `${first} – ${last}`;
}

interface CustomRangeSheetProps {
  initialRange: DateRange | undefined;
  onApply: (range: DateRange) => void;
}

function CustomRangeSheet({ initialRange, onApply }: CustomRangeSheetProps) {
  const [firstDay, setFirstDay] = useState(initialRange?.firstDay ?? null);
  const [lastDay, setLastDay] = useState(initialRange?.lastDay ?? null);
  const isReversed = !!firstDay && !!lastDay && differenceInCalendarDays(lastDay, firstDay) < 0;

  return (
    <SheetBody
      title="Dates"
      action={
        <Button
          variant="plain"
          size="small"
          label="Apply"
          isDisabled={isReversed || (!firstDay && !lastDay)}
          onPress={() => onApply({ label: formatRange(firstDay, lastDay), firstDay, lastDay })}
        />
      }
    >
      <DateTimeField
        label="From"
        mode="date"
        placeholder="Any day"
        value={firstDay}
        onChange={setFirstDay}
        onClear={() => setFirstDay(null)}
      />
      <DateTimeField
        label="To"
        mode="date"
        placeholder="Any day"
        value={lastDay}
        error={isReversed ? "Choose a day on or after the first one." : undefined}
        onChange={setLastDay}
        onClear={() => setLastDay(null)}
      />
    </SheetBody>
  );
}

/** Resolves with undefined if the user dismisses a sheet. */
export async function pickDateRange(current?: DateRange): Promise<DateRange | undefined> {
  const labels = [...PRESETS.map(({ label }) => label), CUSTOM_LABEL];
  const label = await pickOption({
    title: "Date",
    options: labels.map((value) => ({ value, label: value })),
    selected: current?.label,
  });
  if (label === undefined) return undefined;
  const preset = PRESETS.find((candidate) => candidate.label === label);
  if (preset) return { label, firstDay: subDays(new Date(), preset.dayCount - 1), lastDay: null };
  return presentOverlay<DateRange>({ label: "Dates" }, (close) => (
    <CustomRangeSheet initialRange={current} onApply={close} />
  ));
}
