import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useState } from "react";
import { View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { describePattern, formatInterval } from "../../../lib/recurrence/describeRecurrence";
import { buildRule } from "../../../lib/recurrence/repeatPattern";
import type { RepeatEnd, RepeatPattern } from "../../../lib/recurrence/repeatPattern";
import { pluralize } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { Button } from "../../../ui/Button";
import { DateTimeField } from "../../../ui/DateTimeField";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { Text } from "../../../ui/Text";
import { RepeatDayFields } from "./RepeatDayFields";
import { SelectRow } from "./SelectRow";
import { StepperRow } from "./StepperRow";

const DEFAULT_COUNT = 10;

const FREQUENCY_OPTIONS = [
  { value: "daily", label: "Day" },
  { value: "weekly", label: "Week" },
  { value: "monthly", label: "Month" },
  { value: "yearly", label: "Year" },
] as const;

const END_OPTIONS = [
  { value: "never", label: "Never" },
  { value: "date", label: "On a date" },
  { value: "count", label: "After a number of times" },
] as const;

interface CustomRepeatSheetProps {
  initialPattern: RepeatPattern;
  startDate: Date;
  onDone: (rule: string) => void;
}

export function CustomRepeatSheet({ initialPattern, startDate, onDone }: CustomRepeatSheetProps) {
  const styles = useStyles();
  const [pattern, setPattern] = useState(initialPattern);
  const { frequency, interval, end } = pattern;
  const isEndTooEarly = end.type === "date" && differenceInCalendarDays(end.lastDay, startDate) < 0;

  function updatePattern(changes: Partial<RepeatPattern>) {
    setPattern((current) => ({ ...current, ...changes }));
  }

  function createEnd(type: RepeatEnd["type"]): RepeatEnd {
    if (type === "never") return { type };
    if (type === "count") return { type, count: DEFAULT_COUNT };
    const lastDay = frequency === "yearly" ? addYears(startDate, 5) : addMonths(startDate, 3);
    return { type, lastDay };
  }

  return (
    <SheetBody title="Custom repeat">
      <SegmentedControl
        label="Repeat by"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => updatePattern({ frequency: value })}
        isFullWidth
        style={styles.frequency}
      />
      <StepperRow
        label="Every"
        value={interval}
        valueText={formatInterval(frequency, interval)}
        max={LIMITS.recurrenceInterval}
        decrementLabel="Repeat more often"
        incrementLabel="Repeat less often"
        onChange={(value) => updatePattern({ interval: value })}
      />
      <RepeatDayFields pattern={pattern} onChange={updatePattern} />
      <SelectRow
        label="Ends"
        options={END_OPTIONS}
        value={end.type}
        onChange={(type) => updatePattern({ end: createEnd(type) })}
      />
      {end.type === "date" && (
        <DateTimeField
          label="Last day"
          mode="date"
          value={end.lastDay}
          error={isEndTooEarly ? "Choose a day on or after the start." : undefined}
          onChange={(lastDay) => updatePattern({ end: { type: "date", lastDay } })}
        />
      )}
      {end.type === "count" && (
        <StepperRow
          label="After"
          value={end.count}
          valueText={pluralize(end.count, "time")}
          max={LIMITS.recurrenceCount}
          decrementLabel="Fewer times"
          incrementLabel="More times"
          onChange={(count) => updatePattern({ end: { type: "count", count } })}
        />
      )}
      <View style={styles.footer}>
        <Text color="secondary" weight="medium" align="center" aria-live="polite">
          {describePattern(pattern)}
        </Text>
        <Button
          label="Done"
          isDisabled={isEndTooEarly}
          onPress={() => onDone(buildRule(pattern))}
        />
      </View>
    </SheetBody>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frequency: { marginHorizontal: spacing.gutter },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
